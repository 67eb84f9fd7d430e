import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS, SPACING } from '../../constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import type { LocalDate } from '../../domain/common/dates';
import type { CameraAccess } from '../../hooks/barcode/useCameraAccess';
import { useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { createStylesHook } from '../../hooks/useTheme';
import type { CameraViewProps } from '../../services/barcodeScanner.service';
import { selectIsOnline } from '../../store/device/deviceSlice';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { IconButton } from '../common/IconButton';
import { Column } from '../common/Layout';
import { OtherDateBadge } from '../logFood/OtherDateBadge';

import { ScanFrame } from './ScanFrame';

/** The overlay does not scroll, so its text has a limited scale. */
const HINT_PROPS = {
  tone: 'onFill',
  align: 'center',
  maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
} as const;

interface ViewfinderProps extends Pick<CameraViewProps, 'isActive' | 'onCodeScanned'> {
  camera: CameraAccess;
  date: LocalDate;
}

export function Viewfinder({ camera, date, ...cameraProps }: ViewfinderProps): ReactElement {
  const { t } = useTranslation('barcode');
  const styles = useStyles();
  const { CameraView } = useServices().barcodeScanner;
  const isOnline = useAppSelector(selectIsOnline);
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <Column fill style={styles.viewfinder}>
      {camera.status === 'granted' && (
        <CameraView
          {...cameraProps}
          isTorchOn={isTorchOn}
          onStarted={capabilities => setHasTorch(capabilities.hasTorch)}
          onUnavailable={camera.reportUnavailable}
        />
      )}
      <Column gap="sm" align="center" style={styles.scrim}>
        <OtherDateBadge date={date} />
        {!isOnline && (
          <Badge tint="warning" icon="cloud-off-outline" label={t('scanner.offline')} />
        )}
      </Column>
      <ScanFrame />
      <Column align="center" justify="space-between" style={styles.scrim}>
        <Column accessible>
          <AppText variant="label" {...HINT_PROPS}>
            {t('scanner.hint')}
          </AppText>
          <AppText variant="caption" {...HINT_PROPS}>
            {t('scanner.waterHint')}
          </AppText>
        </Column>
        {hasTorch && (
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
            label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
            tone={isTorchOn ? 'viewfinder' : 'onFill'}
            onPress={() => setIsTorchOn(!isTorchOn)}
            style={[styles.torch, isTorchOn && styles.torchOn]}
          />
        )}
      </Column>
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  viewfinder: { backgroundColor: colors.viewfinder },
  scrim: {
    flex: 1,
    padding: SPACING.lg,
    backgroundColor: colors.scrim,
    pointerEvents: 'box-none',
  },
  torch: {
    width: 56,
    height: 56,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.onSummaryMuted,
    backgroundColor: colors.scrim,
  },
  torchOn: { borderColor: colors.gold, backgroundColor: colors.gold },
}));
