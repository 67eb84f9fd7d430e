import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/common/dates';
import type { WaterEntry } from '../../domain/diary/records';
import { useDeleteRecord } from '../../hooks/diary/useDeleteRecord';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { selectDiaryDay } from '../../store/diary/diarySelectors';
import { saveDiaryRecord } from '../../store/diary/diaryThunks';
import type { IconName } from '../common/Icon';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { IconTile } from '../common/Tile';
import { SwipeableRow } from '../diary/SwipeableRow';

import { WaterAmountSheet } from './WaterAmountSheet';
import { WaterProgressCard } from './WaterProgressCard';

const SOURCE_ICONS: Record<WaterEntry['source'], IconName> = {
  quick: 'water',
  scan: 'barcode-scan',
  custom: 'cup-water',
};

export function WaterSection({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation('water');
  const dispatch = useAppDispatch();
  const { formatVolume } = useFormatters();
  const deleteRecord = useDeleteRecord();
  const entries = useAppSelector(state => selectDiaryDay(state, date).water);
  const [editedEntry, setEditedEntry] = useState<WaterEntry>();

  async function saveEntry(record: WaterEntry): Promise<void> {
    await dispatch(saveDiaryRecord({ collection: 'water', record }));
    setEditedEntry(undefined);
  }

  return (
    <Section title={t('title')}>
      <WaterProgressCard date={date} />
      {entries.length > 0 && (
        <ListCard>
          {entries.map(record => (
            <SwipeableRow
              key={record.id}
              onEdit={() => setEditedEntry(record)}
              onDelete={() =>
                deleteRecord({ collection: 'water', record }, formatVolume(record.ml))
              }
            >
              {rowProps => (
                <ListRow
                  {...rowProps}
                  leading={<IconTile name={SOURCE_ICONS[record.source]} tint="water" />}
                  title={formatVolume(record.ml)}
                  subtitle={t(`sources.${record.source}`)}
                />
              )}
            </SwipeableRow>
          ))}
        </ListCard>
      )}
      {editedEntry && (
        <WaterAmountSheet
          title={t('editTitle')}
          initialMl={editedEntry.ml}
          onConfirm={ml => saveEntry({ ...editedEntry, ml })}
          onClose={() => setEditedEntry(undefined)}
        />
      )}
    </Section>
  );
}
