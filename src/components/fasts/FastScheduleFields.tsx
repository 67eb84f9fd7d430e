import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listPlannedDates } from '../../domain/fasts/fastSchedule';
import { getMaxDayCount, MAX_REPEATED_FASTING_HOURS } from '../../domain/fasts/fastSettings';
import { isLentKind } from '../../domain/fasts/lent';
import type { FastForm } from '../../hooks/fasts/useFastForm';
import { useFastFormatters } from '../../hooks/fasts/useFastFormatters';
import { useFormatters } from '../../hooks/useFormatters';
import { CalendarSheet } from '../calendar/CalendarSheet';
import { FieldError } from '../common/FieldError';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { Stepper } from '../common/Stepper';
import { SwitchRow } from '../common/SwitchRow';

import { FastHoursFields } from './FastHoursFields';

function LentFields({ form: { draft, updateSettings } }: { form: FastForm }): ReactElement {
  const { t } = useTranslation('fasts');
  const { formatDateRange, formatDayCount } = useFastFormatters();
  return (
    <ListCard>
      <ListRow
        title={formatDateRange(draft)}
        value={formatDayCount(draft.kind, listPlannedDates(draft).length)}
      />
      <SwitchRow
        title={t('editor.skipsSundays')}
        subtitle={t('editor.skipsSundaysHint')}
        isOn={draft.skipsSundays}
        onChange={skipsSundays => updateSettings({ skipsSundays })}
      />
    </ListCard>
  );
}

function DateFields({
  form: { draft, settings, updateSettings, updateStartDate },
}: {
  form: FastForm;
}): ReactElement {
  const { t } = useTranslation('fasts');
  const { formatDate } = useFormatters();
  const { formatDateRange } = useFastFormatters();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const maxDayCount = getMaxDayCount(draft.kind, draft.hours);
  const lengthLabel = t(draft.kind === 'meatless_fridays' ? 'editor.fridays' : 'editor.days');
  return (
    <>
      <ListCard>
        <ListRow
          title={t('editor.startDate')}
          value={formatDate(draft.startDate, 'medium')}
          hasChevron
          onPress={() => setIsCalendarOpen(true)}
        />
        <ListRow
          title={lengthLabel}
          subtitle={
            maxDayCount === 1
              ? t('editor.singleDayOnly', { hours: MAX_REPEATED_FASTING_HOURS })
              : formatDateRange(draft)
          }
          trailing={
            <Stepper
              label={lengthLabel}
              value={Math.min(settings.dayCount, maxDayCount)}
              min={1}
              max={maxDayCount}
              onChange={dayCount => updateSettings({ dayCount })}
            />
          }
        />
      </ListCard>
      {isCalendarOpen && (
        <CalendarSheet
          title={t('editor.startDate')}
          selectedDate={draft.startDate}
          onSelect={updateStartDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}

export function FastScheduleFields({ form }: { form: FastForm }): ReactElement {
  const { t } = useTranslation('fasts');
  const { draft, isExpired, updateHours } = form;
  return (
    <Section title={t('editor.when')}>
      {draft.hours && <FastHoursFields hours={draft.hours} onChange={updateHours} />}
      {isLentKind(draft.kind) ? <LentFields form={form} /> : <DateFields form={form} />}
      <FieldError message={isExpired ? t('editor.alreadyOver') : undefined} />
    </Section>
  );
}
