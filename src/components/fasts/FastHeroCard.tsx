import type { ReactElement, ReactNode } from 'react';

import { AppText } from '../common/AppText';
import { SummaryCard } from '../common/Card';
import { Column } from '../common/Layout';

import { FastPassage, type PassageTopic } from './FastPassage';

interface FastHeroCardProps {
  graphic: ReactNode;
  title: string;
  message: string;
  passageTopic: PassageTopic;
  /** Shown between the message and the passage. */
  children?: ReactNode;
}

export function FastHeroCard({
  graphic,
  title,
  message,
  passageTopic,
  children,
}: FastHeroCardProps): ReactElement {
  return (
    <SummaryCard align="center" gap="lg">
      {graphic}
      <Column gap="xs">
        <AppText role="heading" variant="heading" tone="onSummary" align="center">
          {title}
        </AppText>
        <AppText tone="onSummaryMuted" align="center">
          {message}
        </AppText>
      </Column>
      {children}
      <FastPassage topic={passageTopic} />
    </SummaryCard>
  );
}
