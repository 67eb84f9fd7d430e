import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';

import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';

export const ROW_ACTIONS = [
  { name: 'edit', icon: 'pencil', background: 'neutralFill' },
  { name: 'delete', icon: 'trash-can-outline', background: 'dangerFill' },
] as const;

interface SwipeActionsProps {
  isOpen: boolean;
  /** The row's offset, which ReanimatedSwipeable passes only to its actions. */
  translation: SharedValue<number>;
  /** Receives the negated `translation`. */
  revealedWidth: SharedValue<number>;
  onAction: (actionName: string) => void;
}

export function SwipeActions({
  isOpen,
  translation,
  revealedWidth,
  onAction,
}: SwipeActionsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnimatedReaction(
    () => translation.get(),
    offset => revealedWidth.set(-offset),
  );

  return (
    <Row aria-hidden={!isOpen} align="stretch">
      {ROW_ACTIONS.map(({ name, icon, background }) => (
        <Touchable
          key={name}
          aria-label={t(`actions.${name}`)}
          style={[styles.action, { backgroundColor: colors[background] }]}
          onPress={() => onAction(name)}
        >
          <Icon name={icon} size={20} tone="onFill" />
          <AppText
            variant="caption"
            weight="semibold"
            tone="onFill"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {t(`actions.${name}`)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { width: 70, alignItems: 'center', justifyContent: 'center' },
});
