import type { ReactElement } from 'react';

import type { Tint } from '../../constants/themes';

import type { IconName } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { IconTile } from './Tile';

interface LinkRowProps extends ListRowProps {
  icon: IconName;
  tint?: Tint;
}

/** A ListRow with an icon tile and a chevron, for Profile and Settings. */
export function LinkRow({ icon, tint, ...rowProps }: LinkRowProps): ReactElement {
  return (
    <ListRow leading={<IconTile name={icon} tint={tint} size={38} />} hasChevron {...rowProps} />
  );
}
