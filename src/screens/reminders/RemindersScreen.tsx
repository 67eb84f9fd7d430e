import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { ListCard } from '../../components/common/ListCard';
import { ScrollScreen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Section } from '../../components/common/Section';
import { NextReminderCard } from '../../components/reminders/NextReminderCard';
import { PermissionBanner } from '../../components/reminders/PermissionBanner';
import { SingleTimeReminder } from '../../components/reminders/SingleTimeReminder';
import { WaterReminder } from '../../components/reminders/WaterReminder';
import { MEAL_REMINDER_KINDS } from '../../domain/reminders/reminderSettings';
import { useReminderSwitches } from '../../hooks/reminders/useReminderSwitches';

const ROUTINE_KINDS = ['verse', 'milestone', 'plan'] as const;

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation('reminders');
  const { missingPermission, requestPermission, toggleReminder } = useReminderSwitches();
  return (
    <ScrollScreen header={<ScreenHeader title={t('title')} />} contentKey={missingPermission}>
      {missingPermission ? (
        <PermissionBanner permission={missingPermission} onRequest={requestPermission} />
      ) : (
        <NextReminderCard />
      )}
      <Section title={t('sections.meals')}>
        <ListCard>
          {MEAL_REMINDER_KINDS.map(kind => (
            <SingleTimeReminder key={kind} kind={kind} onToggle={toggleReminder} />
          ))}
        </ListCard>
        <AppText variant="caption" tone="textMuted">
          {t('mealsNote')}
        </AppText>
      </Section>
      <Section title={t('sections.water')}>
        <ListCard>
          <WaterReminder onToggle={toggleReminder} />
        </ListCard>
        <AppText variant="caption" tone="textMuted">
          {t('waterNote')}
        </AppText>
      </Section>
      <Section title={t('sections.routine')}>
        <ListCard>
          {ROUTINE_KINDS.map(kind => (
            <SingleTimeReminder
              key={kind}
              kind={kind}
              description={t(`descriptions.${kind}`)}
              onToggle={toggleReminder}
            />
          ))}
        </ListCard>
      </Section>
      <AppText variant="caption" tone="textMuted">
        {t('footnote')}
      </AppText>
    </ScrollScreen>
  );
}
