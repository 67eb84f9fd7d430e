import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/layout';
import { MEDAL_SIZE, MILESTONE_APPEARANCE } from '../../constants/milestones';
import type { Milestone } from '../../domain/streak/streak';
import { useCelebrationProgress } from '../../hooks/streak/useCelebrationProgress';

import { MilestoneHalo } from './MilestoneHalo';
import { MilestoneMedal } from './MilestoneMedal';
import { MilestoneParticles } from './MilestoneParticles';
import { MilestoneText } from './MilestoneText';

export function MilestoneCelebration({ milestone }: { milestone: Milestone }): ReactElement {
  const { entrance, idle } = useCelebrationProgress();
  const { haloCircles, particles } = MILESTONE_APPEARANCE[milestone];
  // The inset is inside the ScrollView, so the artwork is not clipped at the status bar.
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, { paddingTop: insets.top }]}
    >
      <View style={styles.artwork}>
        <MilestoneHalo circles={haloCircles} entrance={entrance} />
        <MilestoneParticles appearance={particles} entrance={entrance} idle={idle} />
        <MilestoneMedal milestone={milestone} entrance={entrance} />
      </View>
      <MilestoneText milestone={milestone} entrance={entrance} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.xxl,
    overflow: 'hidden',
  },
  artwork: {
    flexGrow: 1,
    minHeight: MEDAL_SIZE + 2 * SPACING.xl,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
