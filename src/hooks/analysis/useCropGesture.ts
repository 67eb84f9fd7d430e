import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, type AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { CropControls } from './useCropSelection';

interface CropGesture {
  gesture: ComposedGesture;
  imageStyle: AnimatedStyle<ViewStyle>;
}

/** Moves the image under a fixed frame. `pointsPerPixel` is its display scale at zoom 1. */
export function useCropGesture(
  { position, updatePosition, changeZoom }: CropControls,
  pointsPerPixel: number,
): CropGesture {
  const pan = Gesture.Pan()
    // Activates before the enclosing ScrollView does.
    .minDistance(1)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { zoom, offsetX, offsetY } = position.get();
      updatePosition({
        offsetX: offsetX - changeX / (pointsPerPixel * zoom),
        offsetY: offsetY - changeY / (pointsPerPixel * zoom),
      });
    });
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => updatePosition({ zoom: position.get().zoom * scaleChange }))
    .onEnd(() => scheduleOnRN(changeZoom, position.get().zoom));

  const imageStyle = useAnimatedStyle<ViewStyle>(() => {
    const { zoom, offsetX, offsetY } = position.get();
    return {
      transform: [
        { scale: zoom },
        { translateX: -offsetX * pointsPerPixel },
        { translateY: -offsetY * pointsPerPixel },
      ],
    };
  });
  return { gesture: Gesture.Simultaneous(pan, pinch), imageStyle };
}
