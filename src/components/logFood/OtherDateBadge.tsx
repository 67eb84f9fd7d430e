import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/common/dates';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { selectToday } from '../../store/device/deviceSlice';
import { Badge } from '../common/Badge';
import { Row, type LayoutProps } from '../common/Layout';

interface OtherDateBadgeProps extends Pick<LayoutProps, 'style'> {
  date: LocalDate;
}

/** Names the date that entries are added to, unless it is today. */
export function OtherDateBadge({ date, style }: OtherDateBadgeProps): ReactElement | null {
  const { t } = useTranslation('logFood');
  const { formatDate } = useFormatters();
  const isToday = useAppSelector(selectToday) === date;
  return isToday ? null : (
    <Row style={style}>
      <Badge
        tint="warning"
        icon="calendar"
        label={t('loggingTo', { date: formatDate(date, 'full') })}
      />
    </Row>
  );
}
