import { zodResolver } from '@hookform/resolvers/zod';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SLEEP_QUALITIES, type SleepEntry } from '../../domain/diary/records';
import { useFieldSchemas } from '../useFieldSchemas';
import { useFormatters } from '../useFormatters';

const HOURS_RANGE = { min: 0, max: 24 };
const MINUTES_RANGE = { min: 0, max: 59 };

type SleepFields = { hours: string; minutes: string; quality: SleepEntry['quality'] };
type Sleep = Pick<SleepEntry, 'minutes' | 'quality'>;

export function useSleepForm(entry: Sleep | undefined): UseFormReturn<SleepFields, unknown, Sleep> {
  const { t } = useTranslation(['diary', 'common']);
  const { formatInputNumber } = useFormatters();
  const { buildOptionalNumberField } = useFieldSchemas();
  const schema = z
    .object({
      hours: buildOptionalNumberField({ ...HOURS_RANGE, unit: t('sleep.hourUnit') }),
      minutes: buildOptionalNumberField({ ...MINUTES_RANGE, unit: t('common:units.min') }),
      quality: z.enum(SLEEP_QUALITIES),
    })
    .refine(({ hours = 0, minutes = 0 }) => Number.isInteger(hours) || minutes === 0, {
      path: ['hours'],
      message: t('sleep.ambiguousDuration'),
    })
    .transform(({ hours = 0, minutes = 0, quality }) => ({
      minutes: Math.round(hours * minutesInHour + minutes),
      quality,
    }))
    .refine(({ minutes }) => minutes > 0 && minutes <= minutesInDay, {
      path: ['hours'],
      message: t('sleep.invalidDuration'),
    });

  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      hours: formatInputNumber(entry && Math.floor(entry.minutes / minutesInHour)),
      minutes: formatInputNumber(entry && entry.minutes % minutesInHour),
      quality: entry?.quality ?? 'fair',
    },
  });
}
