import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import type { LocalDate } from '../../domain/common/dates';
import { getNextPeriod, getPreviousPeriod, type Period } from '../../domain/insights/period';
import { usePeriodFormatters } from '../../hooks/insights/usePeriodFormatters';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Layout';
import { LiveText } from '../common/LiveText';

interface PeriodPagerProps {
  period: Period;
  maxDate: LocalDate;
  onChange: (period: Period) => void;
}

export function PeriodPager({ period, maxDate, onChange }: PeriodPagerProps): ReactElement {
  const { t } = useTranslation('insights');
  const { formatRange } = usePeriodFormatters(period.kind);
  return (
    <Row style={styles.pager}>
      <IconButton
        icon="chevron-left"
        tone="action"
        label={t(`period.previous.${period.kind}`)}
        onPress={() => onChange(getPreviousPeriod(period))}
      />
      <LiveText variant="label" align="center" fill>
        {formatRange(period)}
      </LiveText>
      <IconButton
        icon="chevron-right"
        tone="action"
        label={t(`period.next.${period.kind}`)}
        disabled={period.endDate >= maxDate}
        onPress={() => onChange(getNextPeriod(period, maxDate))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  pager: { marginVertical: -SPACING.sm },
});
