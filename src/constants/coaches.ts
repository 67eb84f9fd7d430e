import type { IllustrationName } from '../data/illustrationNames';
import type { CoachId } from '../domain/profile/profile';

import type { Tint } from './themes';

export const COACH_APPEARANCE: Record<CoachId, { illustration: IllustrationName; tint: Tint }> = {
  stay_hard: { illustration: 'fire', tint: 'danger' },
  grace: { illustration: 'dove', tint: 'water' },
  bible: { illustration: 'open-book', tint: 'warning' },
  warrior: { illustration: 'shield', tint: 'violet' },
  joyful: { illustration: 'sunflower', tint: 'action' },
};
