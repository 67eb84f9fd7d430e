import type { ReactElement } from 'react';

import type { Tint } from '../../constants/themes';
import type { IllustrationName } from '../../data/illustrationNames';
import type { ReminderKind } from '../../domain/reminders/reminderSettings';
import { IllustrationTile } from '../common/Tile';

const APPEARANCE: Record<ReminderKind, { name: IllustrationName; tint: Tint }> = {
  breakfast: { name: 'cooking', tint: 'warning' },
  lunch: { name: 'green-salad', tint: 'action' },
  dinner: { name: 'pot-of-food', tint: 'violet' },
  water: { name: 'droplet', tint: 'water' },
  verse: { name: 'open-book', tint: 'violet' },
  milestone: { name: 'fire', tint: 'warning' },
  plan: { name: 'spiral-calendar', tint: 'action' },
};

export function ReminderTile({ kind }: { kind: ReminderKind }): ReactElement {
  return <IllustrationTile {...APPEARANCE[kind]} />;
}
