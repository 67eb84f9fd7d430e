import type { ReactElement, ReactNode } from 'react';

import { RADIUS, SPACING } from '../../constants/layout';
import type { Tint } from '../../constants/themes';
import type { IllustrationName } from '../../data/illustrationNames';
import { createStylesHook } from '../../hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { IllustrationTile } from './Tile';
import { Touchable } from './Touchable';

interface OptionCardProps {
  title: string;
  description?: string;
  illustration: IllustrationName;
  tint?: Tint;
  isSelected: boolean;
  onPress: () => unknown;
  /** `radio` for a single choice, `checkbox` for a multiple choice. */
  role?: 'radio' | 'checkbox';
  children?: ReactNode;
}

export function OptionCard({
  title,
  description,
  illustration,
  tint,
  isSelected,
  onPress,
  role = 'radio',
  children,
}: OptionCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Row gap="md">
        <IllustrationTile name={illustration} tint={tint} />
        <Column fill>
          <AppText variant="label" weight="bold">
            {title}
          </AppText>
          {description !== undefined && (
            <AppText variant="caption" tone="textMuted">
              {description}
            </AppText>
          )}
        </Column>
        {isSelected ? (
          <Icon name="check-circle" tone="action" />
        ) : (
          <Icon name="circle-outline" tone="outline" />
        )}
      </Row>
      {children}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // The padding offsets the wider border, so selection does not move the content.
  selected: {
    padding: 13,
    borderWidth: 2,
    borderColor: colors.action,
    backgroundColor: colors.actionTint,
  },
}));
