import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import { parseLocalDate, type LocalDate } from '../../domain/common/dates';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { createStylesHook } from '../../hooks/useTheme';
import { selectToday } from '../../store/device/deviceSlice';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

interface DayButtonProps {
  date: LocalDate;
  isSelected: boolean;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  showsWeekday?: boolean;
  /** Draws a dot below the day number. */
  hasEntries?: boolean;
  onSelect: (date: LocalDate) => unknown;
}

export function DayButton({
  date,
  isSelected,
  minDate = date,
  maxDate = date,
  showsWeekday,
  hasEntries,
  onSelect,
}: DayButtonProps): ReactElement {
  const { t } = useTranslation(['diary', 'common']);
  const styles = useStyles();
  const { formatDate, formatNumber } = useFormatters();
  const isToday = useAppSelector(state => selectToday(state) === date);
  const unselectedTone = isToday ? 'action' : 'text';
  const textProps = {
    tone: isSelected ? 'onAction' : unselectedTone,
    maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
    numberOfLines: 1,
  } as const;
  const labelParts = [
    formatDate(date, 'full'),
    isToday && t('common:today'),
    hasEntries && t('calendar.hasEntries'),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      disabled={date < minDate || date > maxDate}
      onPress={() => onSelect(date)}
      style={[
        styles.day,
        showsWeekday && styles.withWeekday,
        isToday && styles.today,
        isSelected && styles.selected,
      ]}
    >
      {showsWeekday && (
        <AppText variant="caption" {...textProps}>
          {formatDate(date, 'weekdayShort')}
        </AppText>
      )}
      <AppText variant="label" weight={showsWeekday ? 'bold' : 'semibold'} {...textProps}>
        {formatNumber(parseLocalDate(date).getDate())}
      </AppText>
      {hasEntries && <View style={[styles.dot, isSelected && styles.selectedDot]} />}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  day: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
  withWeekday: { flex: 1, paddingTop: 6, paddingBottom: 10 },
  today: { backgroundColor: colors.actionTint },
  selected: { backgroundColor: colors.action },
  dot: {
    position: 'absolute',
    bottom: 5,
    width: 4,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.action,
  },
  selectedDot: { backgroundColor: colors.onAction },
}));
