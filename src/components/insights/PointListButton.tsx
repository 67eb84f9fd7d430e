import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import type { LocalDate } from '../../domain/common/dates';
import type { PeriodKind } from '../../domain/insights/period';
import type { PointRow } from '../../hooks/insights/useMetricText';
import { usePeriodFormatters } from '../../hooks/insights/usePeriodFormatters';
import { BottomSheet } from '../common/BottomSheet';
import { IconButton } from '../common/IconButton';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';

interface PointListButtonProps {
  name: string;
  kind: PeriodKind;
  /** Returns at most 31 rows, earliest first. */
  listRows: () => PointRow[];
  onSelect: (date: LocalDate) => void;
}

/** Lists the points of a chart: its exact values, and the equivalent of a tap for screen readers. */
export function PointListButton({
  name,
  kind,
  listRows,
  onSelect,
}: PointListButtonProps): ReactElement {
  const { t } = useTranslation('insights');
  const { formatPointDate } = usePeriodFormatters(kind);
  const [isOpen, setIsOpen] = useState(false);
  const title = t(kind === 'year' ? 'chart.listByMonth' : 'chart.listByDay', { name });

  function selectDate(date: LocalDate): void {
    setIsOpen(false);
    onSelect(date);
  }

  return (
    <>
      <IconButton
        icon="format-list-bulleted"
        tone="textMuted"
        label={title}
        style={styles.button}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={title} onClose={() => setIsOpen(false)}>
          <ListCard>
            {listRows()
              .reverse()
              .map(({ date, value, detail }) => (
                <ListRow
                  key={date}
                  title={formatPointDate(date)}
                  subtitle={detail}
                  value={value}
                  hasChevron
                  onPress={() => selectDate(date)}
                />
              ))}
          </ListCard>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -SPACING.sm },
});
