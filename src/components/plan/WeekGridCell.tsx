import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/layout';
import type { MealLocation } from '../../domain/plan/mealChange';
import type { PlannedMeal } from '../../domain/plan/plannedMeal';
import type { MealMarker } from '../../hooks/plan/useMealMarkers';
import { useMealRecipe } from '../../hooks/plan/useMealRecipe';
import { usePlanFormatters } from '../../hooks/plan/usePlanFormatters';
import { useFormatters } from '../../hooks/useFormatters';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IllustrationTile } from '../common/Tile';
import { Touchable } from '../common/Touchable';

import { GridMarker } from './GridMarker';

interface CellProps {
  tileSize: number;
  isPast: boolean;
  onPress: () => void;
}

interface MealCellProps extends CellProps {
  meal: PlannedMeal;
  /** The number of further meals in the slot. */
  extraCount: number;
  marker: MealMarker | undefined;
}

export function MealCell({
  meal,
  extraCount,
  marker,
  tileSize,
  isPast,
  onPress,
}: MealCellProps): ReactElement {
  const { t } = useTranslation(['plan', 'common']);
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const { title, illustration } = useMealRecipe(meal);
  const slot = t(`common:slots.${meal.slot}`);
  const labelParts = [
    t('grid.cell', { slot, day: formatDate(meal.date, 'weekday'), title }),
    extraCount > 0 && t('moreCount', { count: extraCount }),
    marker && t(`grid.markers.${marker}`),
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={isPast && styles.past}>
        <IllustrationTile name={illustration} size={tileSize} />
        {marker && (
          <View style={styles.marker}>
            <GridMarker marker={marker} />
          </View>
        )}
        {extraCount > 0 && (
          <View style={styles.extraCount}>
            <AppText variant="caption" weight="semibold" maxFontSizeMultiplier={1}>
              +{extraCount}
            </AppText>
          </View>
        )}
      </View>
    </Touchable>
  );
}

export function EmptyCell({
  location,
  tileSize,
  isPast,
  onPress,
}: CellProps & { location: MealLocation }): ReactElement {
  const { t } = useTranslation('plan');
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const { formatSlotWord } = usePlanFormatters();
  return (
    <Touchable
      aria-label={t('grid.add', {
        slot: formatSlotWord(location.slot),
        day: formatDate(location.date, 'weekday'),
      })}
      disabled={isPast}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.emptyTile, { width: tileSize, height: tileSize }]}>
        {!isPast && <Icon name="plus" size={18} tone="action" />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  cell: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  past: { opacity: 0.5 },
  marker: { position: 'absolute', top: -4, right: -3 },
  extraCount: {
    position: 'absolute',
    right: -3,
    bottom: -6,
    paddingHorizontal: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  emptyTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
}));
