import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/common/dates';
import { filterSavedEntries } from '../../domain/diary/diaryDay';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectFoodEntries } from '../../store/diary/diarySelectors';
import { Button } from '../common/Button';

import { CopyEntriesSheet } from './CopyEntriesSheet';

export function CopyDayButton({ date }: { date: LocalDate }): ReactElement | null {
  const { t } = useTranslation('diary');
  const entries = filterSavedEntries(useAppSelector(state => selectFoodEntries(state, date)));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <Button
        variant="outline"
        size="small"
        icon="content-copy"
        label={t('copy.day')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CopyEntriesSheet
          title={t('copy.dayTitle')}
          entries={entries}
          source={{ date }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
