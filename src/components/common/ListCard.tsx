import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';

/** A card of rows with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.surface, styles.top, styles.bottom]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface ListCardItemProps {
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** One row of a virtualised list, drawn so that the rows together look like a ListCard. */
export function ListCardItem({ index, itemCount, children }: ListCardItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.surface, index === 0 && styles.top, index === itemCount - 1 && styles.bottom]}
    >
      {index > 0 && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  surface: {
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  divider: { height: 1, marginHorizontal: SPACING.md, backgroundColor: colors.border },
}));
