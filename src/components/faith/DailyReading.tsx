import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/common/dates';
import { getDailyPassage } from '../../domain/faith/dailyVerse';
import { AppText } from '../common/AppText';
import { Card, SummaryCard } from '../common/Card';

import { PassageHeader } from './PassageHeader';
import { TableGraceCard } from './TableGraceCard';

/** The passage, reflection and table grace of `date`. */
export function DailyReading({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation(['faith', 'reflections']);
  const passage = getDailyPassage(date);
  return (
    <>
      <SummaryCard>
        <PassageHeader passage={passage} tone="onSummaryMuted" />
        <AppText variant="subheading" weight="italic" tone="onSummary">
          {passage.text}
        </AppText>
        <AppText variant="label" tone="gold">
          {passage.reference}
        </AppText>
      </SummaryCard>
      <Card gap="xs">
        <AppText role="heading" variant="caption" weight="bold" tone="action">
          {t('verse.reflection')}
        </AppText>
        <AppText>{t(`reflections:passages.${passage.id}`)}</AppText>
      </Card>
      <TableGraceCard date={date} />
    </>
  );
}
