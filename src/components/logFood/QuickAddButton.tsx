import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import { filterSavedEntries } from '../../domain/diary/diaryDay';
import type { LogTarget } from '../../domain/diary/entryLocation';
import { getFoodKey, type LoggableFood } from '../../domain/food/loggableFood';
import { useAppSelector } from '../../hooks/useAppStore';
import { createStylesHook } from '../../hooks/useTheme';
import { selectFoodEntries } from '../../store/diary/diarySelectors';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

interface QuickAddButtonProps {
  food: LoggableFood;
  target: Required<LogTarget>;
  onPress: () => unknown;
}

/** The plus button of a row, with the number of entries of `food` that `target` already has. */
export function QuickAddButton({ food, target, onPress }: QuickAddButtonProps): ReactElement {
  const { t } = useTranslation('logFood');
  const styles = useStyles();
  const entries = useAppSelector(state => selectFoodEntries(state, target.date));
  const entryCount = filterSavedEntries(entries).filter(
    entry => entry.slot === target.slot && getFoodKey(entry) === getFoodKey(food),
  ).length;
  return (
    <View>
      <IconButton
        icon="plus"
        tint="action"
        label={t('food.add', { name: food.name })}
        accessibilityHint={entryCount > 0 ? t('food.addedCount', { count: entryCount }) : undefined}
        onPress={onPress}
      />
      {entryCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText
            variant="caption"
            weight="bold"
            tone="onAction"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {entryCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  badge: {
    position: 'absolute',
    top: -2,
    right: -SPACING.xs,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.action,
    pointerEvents: 'none',
  },
}));
