import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import type { Tint } from '../../constants/themes';
import type { IllustrationName } from '../../data/illustrationNames';

import { AppText } from './AppText';
import { Column } from './Layout';
import { IllustrationTile } from './Tile';

interface EmptyStateProps {
  illustration: IllustrationName;
  tint?: Tint;
  title: string;
  message: string;
  /** Uses smaller sizes, for use inside a card. */
  isCompact?: boolean;
  /** The buttons for the next action. */
  children?: ReactNode;
}

/** The layout of every empty, offline, denied and failed state. */
export function EmptyState({
  illustration,
  tint = 'action',
  title,
  message,
  isCompact,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Column
      align="center"
      justify="center"
      gap={isCompact ? 'md' : 'lg'}
      style={!isCompact && styles.spacious}
    >
      <IllustrationTile name={illustration} tint={tint} size={isCompact ? 56 : 96} />
      <Column gap="xs" style={styles.content}>
        <AppText role="heading" variant={isCompact ? 'label' : 'heading'} align="center">
          {title}
        </AppText>
        <AppText variant={isCompact ? 'caption' : 'body'} tone="textMuted" align="center">
          {message}
        </AppText>
      </Column>
      {Boolean(children) && (
        <Column gap="sm" style={!isCompact && styles.content}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  spacious: { flexGrow: 1, paddingVertical: SPACING.xl },
  content: { width: '100%', maxWidth: 320 },
});
