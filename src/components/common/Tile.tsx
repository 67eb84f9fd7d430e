import type { ReactElement, ReactNode } from 'react';

import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/layout';
import { TINTS, type Tint } from '../../constants/themes';
import type { IllustrationName } from '../../data/illustrationNames';
import { sumBy } from '../../domain/common/math';
import { useTheme } from '../../hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Illustration } from './Illustration';
import { Column } from './Layout';

const DEFAULT_TINTS: readonly Tint[] = ['warning', 'action', 'water', 'violet'];
const ILLUSTRATION_SIZE_RATIO = 0.64;
const ICON_SIZE_RATIO = 0.5;

interface TileProps<Name> {
  name: Name;
  tint?: Tint;
  size?: number;
}

function TileFrame({
  tint = 'action',
  size,
  children,
}: {
  tint?: Tint;
  size: number;
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: (size * RADIUS.tile) / MIN_TOUCH_SIZE,
        backgroundColor: colors[TINTS[tint].background],
      }}
    >
      {children}
    </Column>
  );
}

/** Without `tint`, the tint is derived from `name`, so one illustration always has one colour. */
export function IllustrationTile({
  name,
  tint,
  size = MIN_TOUCH_SIZE,
}: TileProps<IllustrationName>): ReactElement {
  const nameHash = sumBy([...name], character => character.charCodeAt(0));
  return (
    <TileFrame tint={tint ?? DEFAULT_TINTS[nameHash % DEFAULT_TINTS.length]} size={size}>
      <Illustration name={name} size={Math.round(size * ILLUSTRATION_SIZE_RATIO)} />
    </TileFrame>
  );
}

export function IconTile({
  name,
  tint = 'action',
  size = MIN_TOUCH_SIZE,
}: TileProps<IconName>): ReactElement {
  return (
    <TileFrame tint={tint} size={size}>
      <Icon name={name} size={Math.round(size * ICON_SIZE_RATIO)} tone={TINTS[tint].foreground} />
    </TileFrame>
  );
}
