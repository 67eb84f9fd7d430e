import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { RADIUS } from '../../constants/layout';
import { calculateFitScale, scaleSize, type Size } from '../../domain/analysis/crop';
import { useCropGesture } from '../../hooks/analysis/useCropGesture';
import type { CropControls } from '../../hooks/analysis/useCropSelection';
import type { PickedPhoto } from '../../hooks/analysis/usePhotoSource';
import { createStylesHook } from '../../hooks/useTheme';

import { CropFrame } from './CropFrame';

const FRAME_TO_AREA_RATIO = 0.92;
const MIN_AREA_SIDE = 160;

/** The screen reader's moves, as fractions of the crop's size. */
const MOVE_ACTIONS = [
  { name: 'left', x: -0.2, y: 0 },
  { name: 'right', x: 0.2, y: 0 },
  { name: 'up', x: 0, y: -0.2 },
  { name: 'down', x: 0, y: 0.2 },
] as const;

export function CropArea({
  photo,
  crop,
}: {
  photo: PickedPhoto;
  crop: CropControls;
}): ReactElement {
  const { t } = useTranslation('analysis');
  const styles = useStyles();
  const [areaSize, setAreaSize] = useState<Size>({ width: MIN_AREA_SIDE, height: MIN_AREA_SIDE });
  const pointsPerPixel = calculateFitScale(crop.largestCrop, areaSize) * FRAME_TO_AREA_RATIO;
  const { gesture, imageStyle } = useCropGesture(crop, pointsPerPixel);

  function moveCrop({ nativeEvent }: AccessibilityActionEvent): void {
    const move = MOVE_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (move) {
      const { zoom, offsetX, offsetY } = crop.position.get();
      crop.updatePosition({
        offsetX: offsetX + (move.x * crop.largestCrop.width) / zoom,
        offsetY: offsetY + (move.y * crop.largestCrop.height) / zoom,
      });
    }
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('crop.area')}
        accessibilityActions={MOVE_ACTIONS.map(({ name }) => ({
          name,
          label: t(`crop.move.${name}`),
        }))}
        onAccessibilityAction={moveCrop}
        collapsable={false}
        onLayout={({ nativeEvent }) => setAreaSize(nativeEvent.layout)}
        style={styles.area}
      >
        <Animated.View style={[styles.image, imageStyle]}>
          <Image source={{ uri: photo.uri }} style={scaleSize(photo.size, pointsPerPixel)} />
        </Animated.View>
        <CropFrame areaSize={areaSize} frameSize={scaleSize(crop.largestCrop, pointsPerPixel)} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(colors => ({
  area: {
    flexGrow: 1,
    minHeight: MIN_AREA_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.summary,
    backgroundColor: colors.summaryCard,
  },
  image: { position: 'absolute', pointerEvents: 'none' },
}));
