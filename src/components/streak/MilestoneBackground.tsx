import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { MILESTONE_APPEARANCE } from '../../constants/milestones';
import type { Milestone } from '../../domain/streak/streak';

export function MilestoneBackground({ milestone }: { milestone: Milestone }): ReactElement {
  const { centerColor, edgeColor } = MILESTONE_APPEARANCE[milestone];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 200" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id="background" gradientUnits="userSpaceOnUse" cx={50} cy={60} r={90}>
            <Stop offset={0.15} stopColor={centerColor} />
            <Stop offset={1} stopColor={edgeColor} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={200} fill="url(#background)" />
      </Svg>
    </View>
  );
}
