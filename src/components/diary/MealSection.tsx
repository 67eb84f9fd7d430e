import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { addLocalDays, type LocalDate } from '../../domain/common/dates';
import { filterSavedEntries, sumSavedNutrients } from '../../domain/diary/diaryDay';
import type { FoodEntry } from '../../domain/diary/foodEntry';
import type { MealSlot } from '../../domain/diary/mealSlot';
import { useCopyEntries } from '../../hooks/diary/useCopyEntries';
import { useMealEntries } from '../../hooks/diary/useMealEntries';
import { useFormatters } from '../../hooks/useFormatters';
import { useNavigator } from '../../hooks/useNavigator';
import type { ButtonProps } from '../common/Button';
import { ListCard } from '../common/ListCard';
import { Section } from '../common/Section';

import { CardActions } from './CardActions';
import { CopyEntriesSheet } from './CopyEntriesSheet';
import { FoodEntryRow } from './FoodEntryRow';
import { PreviousMealRow } from './PreviousMealRow';

export function MealSection({ date, slot }: { date: LocalDate; slot: MealSlot }): ReactElement {
  const { t } = useTranslation(['diary', 'common']);
  const navigator = useNavigator();
  const { formatKcal } = useFormatters();
  const { copyEntries, allergenDialog } = useCopyEntries();
  const [entriesToCopy, setEntriesToCopy] = useState<FoodEntry[]>();
  const entries = useMealEntries(date, slot);
  const previousEntries = filterSavedEntries(useMealEntries(addLocalDays(date, -1), slot));
  const savedEntries = filterSavedEntries(entries);
  const hasSavedEntries = savedEntries.length > 0;

  const addAction: ButtonProps = {
    label: t(`meal.add.${slot}`),
    onPress: () => navigator.navigate('LogFood', { date, slot }),
  };
  const copyAction: ButtonProps = {
    label: t('copy.action'),
    'aria-label': t(`copy.meal.${slot}`),
    icon: 'content-copy',
    onPress: () => setEntriesToCopy(savedEntries),
  };

  return (
    <Section
      title={t(`common:slots.${slot}`)}
      detail={hasSavedEntries ? formatKcal(sumSavedNutrients(entries).kcal) : undefined}
    >
      <ListCard>
        {entries.map(entry => (
          <FoodEntryRow key={entry.id} entry={entry} />
        ))}
        {entries.length === 0 && previousEntries.length > 0 && (
          <PreviousMealRow
            slot={slot}
            entries={previousEntries}
            onRepeat={() => copyEntries(previousEntries, { date, slot })}
          />
        )}
        <CardActions actions={hasSavedEntries ? [addAction, copyAction] : [addAction]} />
      </ListCard>
      {allergenDialog}
      {entriesToCopy && (
        <CopyEntriesSheet
          title={t(`copy.meal.${slot}`)}
          entries={entriesToCopy}
          source={{ date, slot }}
          onClose={() => setEntriesToCopy(undefined)}
        />
      )}
    </Section>
  );
}
