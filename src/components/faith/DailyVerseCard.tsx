import type { ReactElement } from 'react';

import { getDailyPassage } from '../../domain/faith/dailyVerse';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectToday } from '../../store/device/deviceSlice';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

export function DailyVerseCard(): ReactElement {
  const passage = getDailyPassage(useAppSelector(selectToday));
  return (
    <Card>
      <AppText weight="italic">{passage.text}</AppText>
      <AppText variant="caption">{passage.reference}</AppText>
    </Card>
  );
}
