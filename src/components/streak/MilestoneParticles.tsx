import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { MEDAL_SIZE, type ParticleAppearance } from '../../constants/milestones';
import { createRandomGenerator } from '../../domain/common/random';
import { getCyclicItem } from '../../domain/faith/dailyRotation';
import type { CelebrationProgress } from '../../hooks/streak/useCelebrationProgress';

import { easeInterval } from './easeInterval';

/** The particles cover this arc, centred above the medal, and so stay clear of the text below. */
const ARC_RADIANS = 1.3 * Math.PI;
const MIN_DISTANCE = MEDAL_SIZE / 2 + 22;
const DISTANCE_RANGE = 125;
const MIN_SIZE = 10;
const SIZE_RANGE = 12;
const MAX_DELAY_RATIO = 0.4;
/** Multiples of this ratio, modulo 1, spread evenly, so neighbouring particles do not overlap. */
const GOLDEN_RATIO = 1.618034;

interface MilestoneParticlesProps extends CelebrationProgress {
  appearance: ParticleAppearance;
}

function Particle({
  index,
  appearance,
  entrance,
  idle,
}: MilestoneParticlesProps & { index: number }): ReactElement {
  const { path, colors, count, startOffsetY, maxRotationDeg, idleOffsetX, idleScaleRatio } =
    appearance;
  const generateRandom = createRandomGenerator(index);
  const angle = (index / (count - 1) - 0.5) * ARC_RADIANS;
  const distance = MIN_DISTANCE + ((index * GOLDEN_RATIO) % 1) * DISTANCE_RANGE;
  const size = MIN_SIZE + generateRandom() * SIZE_RANGE;
  const rotationDeg = (generateRandom() * 2 - 1) * maxRotationDeg;
  const phase = generateRandom();

  const animatedStyle = useAnimatedStyle(() => {
    const progress = easeInterval(entrance.get(), phase * MAX_DELAY_RATIO, 1);
    const oscillation = Math.sin(2 * Math.PI * (idle.get() + phase));
    return {
      opacity: progress,
      transform: [
        { translateX: distance * Math.sin(angle) + oscillation * idleOffsetX },
        { translateY: -distance * Math.cos(angle) + (1 - progress) * startOffsetY },
        { rotate: `${progress * rotationDeg}deg` },
        { scale: 1 + oscillation * idleScaleRatio },
      ],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.particle, animatedStyle]}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={path} fill={getCyclicItem(colors, index)} />
      </Svg>
    </Animated.View>
  );
}

/** Positions are relative to the centre of a parent that centres its children. */
export function MilestoneParticles(props: MilestoneParticlesProps): ReactElement {
  return (
    <>
      {Array.from({ length: props.appearance.count }, (_, index) => (
        <Particle key={index} index={index} {...props} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  particle: { position: 'absolute', pointerEvents: 'none' },
});
