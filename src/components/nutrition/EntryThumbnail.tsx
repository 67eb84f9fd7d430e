import type { ReactElement } from 'react';
import { Image } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/layout';
import { DEFAULT_FOOD_ILLUSTRATION } from '../../domain/common/illustration';
import type { FoodEntry } from '../../domain/diary/foodEntry';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { IllustrationTile } from '../common/Tile';

interface EntryThumbnailProps {
  entry: Pick<FoodEntry, 'photoUri' | 'items'>;
  size?: number;
}

/** The entry's photo, or the illustration of its first item. */
export function EntryThumbnail({
  entry,
  size = MIN_TOUCH_SIZE,
}: EntryThumbnailProps): ReactElement {
  const { fileSystem } = useServices();
  const { colors } = useTheme();
  if (entry.photoUri === undefined) {
    return (
      <IllustrationTile
        name={entry.items[0]?.illustration ?? DEFAULT_FOOD_ILLUSTRATION}
        size={size}
      />
    );
  }
  return (
    <Image
      testID="entry-photo"
      source={{ uri: fileSystem.getUri(entry.photoUri) }}
      resizeMethod="resize"
      style={{
        width: size,
        height: size,
        borderRadius: RADIUS.tile,
        backgroundColor: colors.track,
      }}
    />
  );
}
