import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FoodEntry } from '../../domain/diary/foodEntry';
import { useDeleteRecord } from '../../hooks/diary/useDeleteRecord';
import { usePortionText } from '../../hooks/food/usePortionText';
import { useFormatters } from '../../hooks/useFormatters';
import { useNavigator } from '../../hooks/useNavigator';
import { AllergenLabel } from '../allergens/AllergenLabel';
import { PhotoStatusRow } from '../analysis/PhotoStatusRow';
import { ListRow } from '../common/ListRow';
import { FastConflictLabel } from '../fasts/FastConflictLabel';
import { EntryThumbnail } from '../nutrition/EntryThumbnail';

import { SwipeableRow } from './SwipeableRow';

interface FoodEntryRowProps {
  entry: FoodEntry;
}

function EntrySummary({ entry: { date, items, totals } }: FoodEntryRowProps): ReactElement {
  const { t } = useTranslation('diary');
  const { formatGrams } = useFormatters();
  const formatPortion = usePortionText();
  const onlyItem = items.length === 1 ? items[0] : undefined;
  const amount = onlyItem ? formatPortion(onlyItem) : t('meal.itemCount', { count: items.length });
  return (
    <>
      {totals.proteinG === undefined
        ? amount
        : t('meal.summary', { amount, protein: formatGrams(totals.proteinG) })}
      <AllergenLabel items={items} />
      <FastConflictLabel items={items} date={date} />
    </>
  );
}

export const FoodEntryRow = memo(function FoodEntryRow({ entry }: FoodEntryRowProps): ReactElement {
  const { t } = useTranslation('diary');
  const navigator = useNavigator();
  const { formatNumber } = useFormatters();
  const deleteRecord = useDeleteRecord();
  const isSaved = entry.status === 'saved';
  const name = isSaved ? entry.name : t('record.photo');
  const reference = { date: entry.date, entryId: entry.id };

  return (
    <SwipeableRow
      onEdit={() => navigator.navigate(isSaved ? 'EntryDetail' : 'AnalysisResult', reference)}
      onDelete={() => deleteRecord({ collection: 'foods', record: entry }, name)}
    >
      {rowProps =>
        isSaved ? (
          <ListRow
            {...rowProps}
            leading={<EntryThumbnail entry={entry} />}
            title={name}
            subtitle={<EntrySummary entry={entry} />}
            value={formatNumber(entry.totals.kcal)}
          />
        ) : (
          <PhotoStatusRow {...rowProps} entry={entry} />
        )
      }
    </SwipeableRow>
  );
});
