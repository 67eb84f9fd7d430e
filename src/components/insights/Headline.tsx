import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';

interface HeadlineProps {
  caption: string;
  value: string;
  /** Follows `value`, such as its unit or target. */
  detail: string;
  isOnSummary?: boolean;
}

export function Headline({ caption, value, detail, isOnSummary }: HeadlineProps): ReactElement {
  const mutedTone = isOnSummary ? 'onSummaryMuted' : 'textMuted';
  return (
    <Column accessible role="heading" style={styles.headline}>
      <AppText variant="caption" tone={mutedTone}>
        {caption}
      </AppText>
      <AppText
        variant={isOnSummary ? 'display' : 'heading'}
        tone={isOnSummary ? 'onSummary' : 'text'}
      >
        {value}
        <AppText variant={isOnSummary ? 'body' : 'caption'} tone={mutedTone}>
          {` ${detail}`}
        </AppText>
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  headline: { flexGrow: 1, flexShrink: 1 },
});
