import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '../../constants/layout';
import type { ColorToken } from '../../constants/themes';
import type { MealMarker } from '../../hooks/plan/useMealMarkers';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from '../common/Icon';
import { Column } from '../common/Layout';

const MARKER_APPEARANCE: Record<MealMarker, { icon: IconName; background: ColorToken }> = {
  allergen: { icon: 'exclamation-thick', background: 'dangerFill' },
  restricted: { icon: 'cancel', background: 'neutralFill' },
  logged: { icon: 'check-bold', background: 'brand' },
  leftovers: { icon: 'fridge-outline', background: 'neutralFill' },
  template: { icon: 'content-copy', background: 'neutralFill' },
};

export function GridMarker({ marker }: { marker: MealMarker }): ReactElement {
  const { colors } = useTheme();
  const { icon, background } = MARKER_APPEARANCE[marker];
  return (
    <Column
      align="center"
      justify="center"
      style={[styles.marker, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={11} tone="onFill" />
    </Column>
  );
}

const styles = StyleSheet.create({
  marker: { width: 17, height: 17, borderRadius: RADIUS.pill },
});
