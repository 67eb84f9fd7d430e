import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS } from '../../constants/layout';
import type { LoggableFood } from '../../domain/food/loggableFood';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { createStylesHook } from '../../hooks/useTheme';
import {
  favouriteAdded,
  favouriteRemoved,
  selectIsFavourite,
} from '../../store/foodLibrary/foodLibrarySlice';
import { IconButton } from '../common/IconButton';

/** Stores `food` as a favourite with its current amount, or removes it. */
export function FavouriteButton({ food }: { food: LoggableFood }): ReactElement {
  const { t } = useTranslation('logFood');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isFavourite = useAppSelector(state => selectIsFavourite(state, food));
  return (
    <IconButton
      icon={isFavourite ? 'star' : 'star-outline'}
      tone="action"
      label={t(isFavourite ? 'food.removeFavourite' : 'food.addFavourite')}
      onPress={() => dispatch(isFavourite ? favouriteRemoved(food) : favouriteAdded(food))}
      style={styles.button}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    width: 52,
    height: 52,
    borderRadius: RADIUS.button,
    backgroundColor: colors.actionTint,
  },
}));
