import type { ReactElement } from 'react';

import { RADIUS, SPACING } from '../../constants/layout';
import { FAST_PASSAGE_IDS } from '../../data/scripture/passageIds';
import { getPassage } from '../../domain/faith/passage';
import { createStylesHook } from '../../hooks/useTheme';
import { Column } from '../common/Layout';
import { PassageText } from '../faith/PassageText';

export type PassageTopic = keyof typeof FAST_PASSAGE_IDS;

/** A passage with its reference, for use inside a SummaryCard. */
export function FastPassage({ topic }: { topic: PassageTopic }): ReactElement {
  const styles = useStyles();
  return (
    <Column style={styles.tile}>
      <PassageText passage={getPassage(FAST_PASSAGE_IDS[topic])} align="center" isOnDarkSurface />
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: {
    alignSelf: 'stretch',
    padding: SPACING.md,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.summaryTile,
  },
}));
