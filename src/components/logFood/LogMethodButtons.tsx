import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS, SPACING } from '../../constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import type { LogTarget } from '../../domain/diary/entryLocation';
import { usePhotoEntryPoint } from '../../hooks/analysis/usePhotoEntryPoint';
import { useNavigator } from '../../hooks/useNavigator';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';

interface MethodButtonProps {
  icon: IconName;
  label: string;
  isPrimary?: boolean;
  onPress: () => unknown;
}

function MethodButton({ icon, label, isPrimary, onPress }: MethodButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isPrimary && styles.primary]}
    >
      <Icon name={icon} size={26} tone={isPrimary ? 'onAction' : 'action'} />
      <Column justify="center" style={styles.label}>
        <AppText
          variant="caption"
          weight="semibold"
          align="center"
          tone={isPrimary ? 'onAction' : 'text'}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {label}
        </AppText>
      </Column>
    </Touchable>
  );
}

export function LogMethodButtons({ target }: { target: LogTarget }): ReactElement {
  const { t } = useTranslation('logFood');
  const navigator = useNavigator();
  const { startPhotoFlow, remainingCount } = usePhotoEntryPoint();
  return (
    <Column gap="sm">
      <Row gap="sm" align="stretch">
        <MethodButton
          isPrimary
          icon="camera"
          label={t('methods.photo')}
          onPress={() => startPhotoFlow(target)}
        />
        <MethodButton
          icon="barcode-scan"
          label={t('methods.barcode')}
          onPress={() => navigator.navigate('BarcodeScanner', target)}
        />
        <MethodButton
          icon="pencil-outline"
          label={t('methods.manual')}
          onPress={() => navigator.navigate('ManualEntry', target)}
        />
        <MethodButton
          icon="chef-hat"
          label={t('methods.recipe')}
          onPress={() => navigator.navigate('ImportRecipe', target)}
        />
      </Row>
      {remainingCount !== undefined && (
        <AppText variant="caption" tone="textMuted">
          {t('methods.analysesLeft', { count: remainingCount })}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    flex: 1,
    alignItems: 'center',
    minHeight: 88,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  label: { flexGrow: 1 },
  primary: { borderColor: colors.action, backgroundColor: colors.action },
}));
