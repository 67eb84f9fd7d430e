import type { ReactElement } from 'react';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/layout';
import type { IllustrationName } from '../../data/illustrationNames';
import { createStylesHook } from '../../hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Illustration } from './Illustration';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => unknown;
  /** `checkbox` for a multiple choice, `radio` for a single choice. */
  role?: 'checkbox' | 'radio';
  illustration?: IllustrationName;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  illustration,
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {illustration && !isSelected && <Illustration name={illustration} size={18} />}
      {isSelected && <Icon name="check" size={18} tone="action" />}
      <AppText variant="caption" weight="semibold" tone={isSelected ? 'action' : 'text'}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.actionTint },
}));
