import { getDailyPassage } from '../../domain/faith/dailyVerse';
import type { Profile } from '../../domain/profile/profile';
import { getGlassMl, type ReminderPayload } from '../../domain/reminders/reminderPayload';
import type { Reminder } from '../../domain/reminders/reminderSchedule';
import type { ReminderKind } from '../../domain/reminders/reminderSettings';
import type { Streak } from '../../domain/streak/streak';
import { createFormatters } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import type {
  NotificationContent,
  ScheduledNotification,
} from '../../services/notifications.service';

const CHANNEL_IDS = {
  breakfast: 'meals',
  lunch: 'meals',
  dinner: 'meals',
  water: 'water',
  verse: 'verse',
  milestone: 'milestone',
  plan: 'plan',
} as const satisfies Record<ReminderKind, string>;

const t = i18n.getFixedT(null, 'reminders');

interface TextContext {
  profile: Profile;
  streak: Streak;
  locale: string;
}

function buildChannel(kind: ReminderKind): NotificationContent['channel'] {
  const id = CHANNEL_IDS[kind];
  return { id, name: t(`channels.${id}`) };
}

function buildText(
  { kind, date }: Reminder,
  { profile: { units, currency }, streak, locale }: TextContext,
): Pick<NotificationContent, 'title' | 'body' | 'actionLabel'> {
  switch (kind) {
    case 'verse': {
      const { reference, text } = getDailyPassage(date);
      return { title: reference, body: text };
    }
    case 'milestone': {
      const dayCount = streak.current + 1;
      return {
        title: t('notifications.milestone.title', { dayCount }),
        body: t('notifications.milestone.body', { dayCount }),
      };
    }
    case 'water': {
      const { formatVolume } = createFormatters({ t: i18n.t, locale, units, currency });
      return {
        title: t('notifications.water.title'),
        body: t('notifications.water.body'),
        actionLabel: t('notifications.water.action', { amount: formatVolume(getGlassMl(units)) }),
      };
    }
    default:
      return { title: t(`notifications.${kind}.title`), body: t(`notifications.${kind}.body`) };
  }
}

export function buildReminderNotification(
  reminder: Reminder,
  context: TextContext,
): ScheduledNotification {
  const { kind, date, timestampMs } = reminder;
  const payload: ReminderPayload = { kind, date, units: context.profile.units };
  return { ...buildText(reminder, context), channel: buildChannel(kind), payload, timestampMs };
}

export function buildWaterFailureNotification(payload: ReminderPayload): NotificationContent {
  return {
    title: t('notifications.waterFailed.title'),
    body: t('notifications.waterFailed.body'),
    channel: buildChannel('water'),
    payload,
  };
}
