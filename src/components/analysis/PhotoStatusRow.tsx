import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FoodEntry } from '../../domain/diary/foodEntry';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { selectPhotoStatus } from '../../store/analysis/analysisSelectors';
import { retryPhoto } from '../../store/analysis/photoEntryThunks';
import { AllergenLabel } from '../allergens/AllergenLabel';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { IconTile } from '../common/Tile';
import type { TouchableProps } from '../common/Touchable';
import { EntryThumbnail } from '../nutrition/EntryThumbnail';

import { PHOTO_STATUS_APPEARANCE } from './photoStatusAppearance';

interface PhotoStatusRowProps extends Omit<TouchableProps, 'children'> {
  entry: FoodEntry;
  /** Precedes the subtitle, in a list that covers several days. */
  dateLabel?: string;
}

/** The row of a photo entry with status `pending`, `failed` or `analysed`. */
export function PhotoStatusRow({
  entry,
  dateLabel,
  ...touchableProps
}: PhotoStatusRowProps): ReactElement {
  const { t } = useTranslation(['analysis', 'common']);
  const { formatKcal } = useFormatters();
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => selectPhotoStatus(state, entry));
  const prefix = dateLabel ? `${dateLabel} · ` : '';

  if (!status) {
    const otherCount = entry.items.length - 1;
    return (
      <ListRow
        {...touchableProps}
        hasChevron
        leading={<EntryThumbnail entry={entry} />}
        title={t('row.ready', { kcal: formatKcal(entry.totals.kcal) })}
        subtitle={
          <>
            {prefix}
            {otherCount > 0
              ? t('row.items', { name: entry.items[0]?.name, otherCount })
              : entry.name}
            <AllergenLabel items={entry.items} />
          </>
        }
      />
    );
  }
  return (
    <ListRow
      {...touchableProps}
      leading={<IconTile {...PHOTO_STATUS_APPEARANCE[status]} />}
      title={t(`status.${status}.title`)}
      subtitle={prefix + t(`status.${status}.summary`)}
      trailing={
        entry.status === 'failed' && (
          <Button
            size="small"
            variant="secondary"
            label={t('common:actions.retry')}
            onPress={() => dispatch(retryPhoto(entry))}
          />
        )
      }
    />
  );
}
