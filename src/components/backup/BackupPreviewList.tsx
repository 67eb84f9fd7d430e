import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toLocalDate } from '../../domain/common/dates';
import { useFormatters } from '../../hooks/useFormatters';
import type { BackupPreview } from '../../store/backup/restoreThunks';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';

export function BackupPreviewList({ preview }: { preview: BackupPreview }): ReactElement {
  const { t } = useTranslation('backup');
  const { formatDate, formatNumber } = useFormatters();
  const [first, last] = [preview.dates[0], preview.dates.at(-1)].map(
    date => date && formatDate(date, 'monthDayYear'),
  );
  return (
    <ListCard>
      <ListRow
        title={t('preview.createdAt')}
        value={formatDate(toLocalDate(new Date(preview.createdAt)), 'monthDayYear')}
      />
      <ListRow
        title={t('preview.days')}
        subtitle={first === last ? first : t('preview.range', { first, last })}
        value={formatNumber(preview.dates.length)}
      />
      <ListRow title={t('preview.foods')} value={formatNumber(preview.foodCount)} />
      <ListRow title={t('preview.photos')} value={formatNumber(preview.photoCount)} />
    </ListCard>
  );
}
