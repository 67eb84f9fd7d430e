import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { addLocalDays, type LocalDate } from '../../domain/common/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Layout';
import { LiveText } from '../common/LiveText';

interface DatePagerProps {
  date: LocalDate;
  maxDate: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DatePager({ date, maxDate, onChange }: DatePagerProps): ReactElement {
  const { t } = useTranslation('faith');
  const { formatDate } = useFormatters();
  return (
    <Row gap="sm">
      <IconButton
        icon="chevron-left"
        tint="action"
        label={t('verse.previousDay')}
        onPress={() => onChange(addLocalDays(date, -1))}
      />
      <LiveText variant="label" align="center" fill>
        {formatDate(date, 'full')}
      </LiveText>
      <IconButton
        icon="chevron-right"
        tint="action"
        label={t('verse.nextDay')}
        disabled={date >= maxDate}
        onPress={() => onChange(addLocalDays(date, 1))}
      />
    </Row>
  );
}
