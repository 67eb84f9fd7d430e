import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { FieldLabel } from '../common/FieldLabel';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';

const CELL_INSET = 2;

interface OptionGridProps {
  label: string;
  options: readonly number[];
  value: number;
  columnCount: number;
  formatOption: (option: number) => string;
  onChange: (value: number) => void;
}

/** A radio group in equal columns. */
export function OptionGrid({
  label,
  options,
  value,
  columnCount,
  formatOption,
  onChange,
}: OptionGridProps): ReactElement {
  const styles = useStyles();
  // Rounded down, because a sum above 100% would wrap the last column.
  const widthPercent = Math.floor(1000 / columnCount) / 10;
  return (
    <Column gap="xs">
      <FieldLabel>{label}</FieldLabel>
      <Row role="radiogroup" aria-label={label} align="stretch" wrap style={styles.grid}>
        {options.map(option => {
          const isSelected = option === value;
          const optionLabel = formatOption(option);
          return (
            <Touchable
              key={option}
              role="radio"
              aria-label={optionLabel}
              aria-checked={isSelected}
              accessibilityHint={label}
              onPress={() => onChange(option)}
              style={[styles.target, { width: `${widthPercent}%` }]}
            >
              <View style={[styles.cell, isSelected && styles.selected]}>
                <AppText
                  variant="label"
                  tone={isSelected ? 'onAction' : 'text'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {optionLabel}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  grid: { marginHorizontal: -CELL_INSET },
  target: { minHeight: MIN_TOUCH_SIZE, padding: CELL_INSET },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
}));
