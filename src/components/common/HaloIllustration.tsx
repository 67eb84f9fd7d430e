import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import type { IllustrationName } from '../../data/illustrationNames';
import { useTheme } from '../../hooks/useTheme';

import { Illustration } from './Illustration';
import { Column } from './Layout';

const VIEW_BOX_SIZE = 124;
const CENTRE = VIEW_BOX_SIZE / 2;
const ILLUSTRATION_SIZE_RATIO = 0.42;
const DISC_RADIUS = 42;
const RAY_START_RADIUS = 49;
const SHORT_RAY_LENGTH = 5;
const LONG_RAY_LENGTH = 11;
const RAY_COUNT = 32;

const RAYS = Array.from({ length: RAY_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / RAY_COUNT;
  const endRadius = RAY_START_RADIUS + (index % 2 === 0 ? LONG_RAY_LENGTH : SHORT_RAY_LENGTH);
  return {
    x1: CENTRE + RAY_START_RADIUS * Math.cos(angle),
    y1: CENTRE + RAY_START_RADIUS * Math.sin(angle),
    x2: CENTRE + endRadius * Math.cos(angle),
    y2: CENTRE + endRadius * Math.sin(angle),
  };
});

interface HaloIllustrationProps {
  name: IllustrationName;
  size?: number;
}

/** An illustration inside gold rays, for use inside a SummaryCard. */
export function HaloIllustration({
  name,
  size = VIEW_BOX_SIZE,
}: HaloIllustrationProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Column aria-hidden align="center" justify="center" style={{ width: size, height: size }}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
          <Circle cx={CENTRE} cy={CENTRE} r={DISC_RADIUS} fill={colors.summaryTile} />
          {RAYS.map((ray, index) => (
            <Line
              key={index}
              {...ray}
              stroke={colors.gold}
              strokeWidth={1.5}
              strokeLinecap="round"
            />
          ))}
        </Svg>
      </View>
      <Illustration name={name} size={Math.round(size * ILLUSTRATION_SIZE_RATIO)} />
    </Column>
  );
}
