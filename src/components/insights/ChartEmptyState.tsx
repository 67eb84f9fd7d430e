import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tint } from '../../constants/themes';
import type { IllustrationName } from '../../data/illustrationNames';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

const APPEARANCE = {
  calories: { illustration: 'fork-and-knife-with-plate', tint: 'action' },
  macros: { illustration: 'avocado', tint: 'warning' },
  water: { illustration: 'droplet', tint: 'water' },
  training: { illustration: 'running-shoe', tint: 'action' },
  sleep: { illustration: 'crescent-moon', tint: 'violet' },
  weight: { illustration: 'balance-scale', tint: 'violet' },
} satisfies Record<string, { illustration: IllustrationName; tint: Tint }>;

export interface ChartEmptyStateProps {
  topic: keyof typeof APPEARANCE;
  /** Starts logging a record of `topic`. */
  onLog: () => void;
}

export function ChartEmptyState({ topic, onLog }: ChartEmptyStateProps): ReactElement {
  const { t } = useTranslation('insights');
  return (
    <EmptyState
      isCompact
      {...APPEARANCE[topic]}
      title={t(`empty.${topic}.title`)}
      message={t(`empty.${topic}.message`)}
    >
      <Button
        variant="secondary"
        size="small"
        icon="plus"
        label={t(`empty.${topic}.action`)}
        onPress={onLog}
      />
    </EmptyState>
  );
}
