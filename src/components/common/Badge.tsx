import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { TINTS, type Tint } from '../../constants/themes';
import { useTheme } from '../../hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

interface BadgeProps {
  label: string;
  tint?: Tint;
  icon?: IconName;
}

export function Badge({ label, tint = 'action', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TINTS[tint];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={15} tone={foreground} />}
      <AppText variant="caption" weight="semibold" tone={foreground}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
});
