import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { SPACING } from '../../constants/layout';
import { MILESTONE_PASSAGE_IDS } from '../../data/scripture/passageIds';
import { getPassage } from '../../domain/faith/passage';
import { findNextMilestone, type Milestone } from '../../domain/streak/streak';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectProfile } from '../../store/profile/profileSlice';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';
import { PassageText } from '../faith/PassageText';

import { easeInterval } from './easeInterval';

interface MilestoneTextProps {
  milestone: Milestone;
  entrance: SharedValue<number>;
}

export function MilestoneText({ milestone, entrance }: MilestoneTextProps): ReactElement {
  const { t } = useTranslation('streak');
  const name = useAppSelector(state => selectProfile(state).nickname);
  const nextMilestone = findNextMilestone(milestone);
  const passage = getPassage(MILESTONE_PASSAGE_IDS[milestone]);
  const animatedStyle = useAnimatedStyle(() => {
    const progress = easeInterval(entrance.get(), 0.15, 0.5);
    return { opacity: progress, transform: [{ translateY: (1 - progress) * SPACING.xl }] };
  });
  return (
    <Animated.View style={[styles.text, animatedStyle]}>
      <Column gap="sm">
        <AppText role="heading" variant="title" tone="onBrand" align="center">
          {t(`milestones.${milestone}.title`)}
        </AppText>
        <AppText tone="onBrand" align="center">
          {name
            ? t(`milestones.${milestone}.messageWithName`, { name })
            : t(`milestones.${milestone}.message`)}{' '}
          {nextMilestone && t('nextMilestone', { dayCount: nextMilestone })}
        </AppText>
      </Column>
      <PassageText passage={passage} align="center" isOnDarkSurface />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  text: { gap: SPACING.xl },
});
