import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '../../constants/layout';
import type { Passage } from '../../domain/faith/passage';
import { createStylesHook } from '../../hooks/useTheme';

import { PassageText } from './PassageText';

export function PassageQuote({ passage }: { passage: Passage }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.quote}>
      <PassageText passage={passage} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  quote: { paddingLeft: SPACING.md, borderLeftWidth: 2, borderLeftColor: colors.action },
}));
