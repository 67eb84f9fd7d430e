import type { ReactElement } from 'react';

import { DEFAULT_FOOD_ILLUSTRATION } from '../../domain/common/illustration';
import type { FoodItem } from '../../domain/food/foodItem';
import { IllustrationTile } from '../common/Tile';

export const SUMMARY_TILE_SIZE = 72;

interface FoodTileProps {
  item: FoodItem | undefined;
  size?: number;
}

export function FoodTile({ item, size }: FoodTileProps): ReactElement {
  return <IllustrationTile name={item?.illustration ?? DEFAULT_FOOD_ILLUSTRATION} size={size} />;
}
