import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/common/dates';
import { getCyclicItem, getDayIndex } from '../../domain/faith/dailyRotation';

import { PrayerCard } from './PrayerCard';

export function TableGraceCard({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation(['faith', 'reflections']);
  const grace = getCyclicItem(t('reflections:graces', { returnObjects: true }), getDayIndex(date));
  return <PrayerCard title={t('verse.grace')} text={grace} icon="hands-pray" tint="warning" />;
}
