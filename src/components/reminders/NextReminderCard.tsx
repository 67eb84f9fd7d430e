import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { Reminder } from '../../domain/reminders/reminderSchedule';
import { useDateLabel } from '../../hooks/calendar/useDateLabel';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { selectNextReminder } from '../../store/reminders/reminderSelectors';
import { selectHasEnabledReminder } from '../../store/reminders/remindersSlice';
import { AppText } from '../common/AppText';
import { SummaryCard } from '../common/Card';
import { Illustration } from '../common/Illustration';
import { Column, Row } from '../common/Layout';

const ILLUSTRATION_SIZE = 48;

function NextReminderText({ kind, date, timestampMs }: Reminder): ReactElement {
  const { t } = useTranslation('reminders');
  const { formatTime } = useFormatters();
  const getDateLabel = useDateLabel();
  const instant = new Date(timestampMs);
  return (
    <>
      <AppText variant="caption" tone="onSummaryMuted">
        {t('summary.next')}
      </AppText>
      <AppText variant="title" tone="onSummary">
        {formatTime(instant.getHours(), instant.getMinutes())}
      </AppText>
      <AppText variant="label" tone="onSummaryCalories">
        {t('summary.detail', { kind: t(`kinds.${kind}`), day: getDateLabel(date) })}
      </AppText>
    </>
  );
}

function NoReminderText(): ReactElement {
  const { t } = useTranslation('reminders');
  const status = useAppSelector(selectHasEnabledReminder) ? 'idle' : 'off';
  return (
    <>
      <AppText variant="subheading" tone="onSummary">
        {t(`summary.${status}Title`)}
      </AppText>
      <AppText variant="caption" tone="onSummaryMuted">
        {t(`summary.${status}Message`)}
      </AppText>
    </>
  );
}

export function NextReminderCard(): ReactElement {
  const reminder = useAppSelector(selectNextReminder, shallowEqual);
  return (
    <SummaryCard accessible>
      <Row gap="lg" style={styles.content}>
        <Column fill>{reminder ? <NextReminderText {...reminder} /> : <NoReminderText />}</Column>
        <Illustration name="bell" size={ILLUSTRATION_SIZE} />
      </Row>
    </SummaryCard>
  );
}

// Both texts take the same height, so the switches below do not move when one is toggled.
const styles = StyleSheet.create({ content: { minHeight: 76 } });
