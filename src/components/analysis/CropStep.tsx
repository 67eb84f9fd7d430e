import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CROP_SHAPES, ZOOM_RANGE } from '../../domain/analysis/crop';
import { useCropSelection } from '../../hooks/analysis/useCropSelection';
import type { PickedPhoto } from '../../hooks/analysis/usePhotoSource';
import type { PhotoSubmission } from '../../hooks/analysis/usePhotoSubmission';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { selectAnalysisBlocker } from '../../store/analysis/analysisSelectors';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { Row } from '../common/Layout';
import { ScrollScreen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { SegmentedControl } from '../common/SegmentedControl';
import { Stepper } from '../common/Stepper';

import { CropArea } from './CropArea';

const ZOOM_STEP = 0.5;

interface CropStepProps {
  photo: PickedPhoto;
  submission: PhotoSubmission;
  onBack: () => void;
}

export function CropStep({ photo, submission, onBack }: CropStepProps): ReactElement {
  const { t } = useTranslation('analysis');
  const { formatNumber } = useFormatters();
  const blocker = useAppSelector(selectAnalysisBlocker);
  const crop = useCropSelection(photo.size);
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('crop.title')} onDismiss={onBack} />}
      footer={
        <Button
          fill
          label={t(blocker ? 'crop.saveForLater' : 'crop.analyse')}
          isLoading={submission.isSubmitting}
          onPress={() => submission.submitPhoto(photo.uri, crop.getCropRect())}
        />
      }
    >
      <CropArea photo={photo} crop={crop} />
      <AppText variant="caption" tone="textMuted" align="center">
        {t('crop.hint')}
      </AppText>
      <Row gap="sm" justify="center" wrap>
        <View style={styles.shapes}>
          <SegmentedControl
            label={t('crop.shape')}
            options={CROP_SHAPES.map(value => ({ value, label: t(`crop.shapes.${value}`) }))}
            value={crop.shape}
            onChange={crop.changeShape}
          />
        </View>
        <Stepper
          {...ZOOM_RANGE}
          step={ZOOM_STEP}
          label={t('crop.zoom')}
          value={crop.zoom}
          valueText={t('crop.zoomValue', { zoom: formatNumber(crop.zoom, 1) })}
          onChange={crop.changeZoom}
        />
      </Row>
      <FormTextField
        control={submission.control}
        name="note"
        label={t('crop.note')}
        placeholder={t('crop.notePlaceholder')}
        enterKeyHint="done"
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ shapes: { flexGrow: 1, flexShrink: 1 } });
