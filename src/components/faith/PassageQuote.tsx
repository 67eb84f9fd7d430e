import type { ReactElement } from 'react';

import { SPACING } from '../../constants/layout';
import type { Passage } from '../../domain/faith/passage';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';

export function PassageQuote({ passage }: { passage: Passage }): ReactElement {
  const styles = useStyles();
  return (
    <Column accessible gap="xs" style={styles.quote}>
      <AppText weight="italic">{passage.text}</AppText>
      <AppText variant="caption" weight="semibold" tone="action">
        {passage.reference}
      </AppText>
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  quote: { paddingLeft: SPACING.md, borderLeftWidth: 2, borderLeftColor: colors.action },
}));
