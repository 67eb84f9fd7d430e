import { groupBy } from '../../domain/common/arrays';
import type { LocalDate } from '../../domain/common/dates';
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

type NotificationText = Pick<NotificationContent, 'title' | 'body' | 'actionLabel'>;

interface TextContext {
  profile: Profile;
  streak: Streak;
  locale: string;
}

function buildChannel(kind: ReminderKind): NotificationContent['channel'] {
  const id = CHANNEL_IDS[kind];
  return { id, name: t(`channels.${id}`) };
}

function buildVerseText(date: LocalDate): NotificationText {
  const { reference, text } = getDailyPassage(date);
  return { title: reference, body: text };
}

/** Returns the text that all reminders of `kind` share; undefined for the verse, which varies by date. */
function buildSharedText(
  kind: ReminderKind,
  { profile: { units, currency }, streak, locale }: TextContext,
): NotificationText | undefined {
  switch (kind) {
    case 'verse':
      return undefined;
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

/** Translates once for each kind, because translation is the main cost of rescheduling. */
export function buildReminderNotifications(
  reminders: readonly Reminder[],
  context: TextContext,
): ScheduledNotification[] {
  return [...groupBy(reminders, reminder => reminder.kind)].flatMap(([kind, kindReminders]) => {
    const channel = buildChannel(kind);
    const sharedText = buildSharedText(kind, context);
    return kindReminders.map(({ date, timestampMs }) => {
      const payload: ReminderPayload = { kind, date, units: context.profile.units };
      return { ...(sharedText ?? buildVerseText(date)), channel, payload, timestampMs };
    });
  });
}

export function buildWaterFailureNotification(payload: ReminderPayload): NotificationContent {
  return {
    title: t('notifications.waterFailed.title'),
    body: t('notifications.waterFailed.body'),
    channel: buildChannel('water'),
    payload,
  };
}
