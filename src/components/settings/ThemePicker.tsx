import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { THEMES } from '../../constants/themes';
import { THEME_NAMES } from '../../domain/profile/profile';
import { useAppDispatch } from '../../hooks/useAppStore';
import { createStylesHook, ThemeContext, useTheme } from '../../hooks/useTheme';
import { updateProfile } from '../../store/profile/profileThunks';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';

/** A miniature of Home in the theme of its context. */
function ThemePreview(): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="xs" style={styles.preview}>
      <Row gap="sm" style={styles.previewSummary}>
        <View style={styles.previewRing} />
        <Column fill gap="xs">
          <View style={styles.previewLine} />
          <View style={styles.previewLine} />
        </Column>
      </Row>
      <View style={styles.previewCard} />
      <View style={styles.previewButton} />
    </Column>
  );
}

export function ThemePicker(): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const currentTheme = useTheme();
  return (
    <Row role="radiogroup" aria-label={t('theme.title')} gap="sm" align="flex-start">
      {THEME_NAMES.map(name => {
        const isSelected = name === currentTheme.name;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-checked={isSelected}
            onPress={() => dispatch(updateProfile({ theme: name }))}
            style={styles.option}
          >
            <View style={[styles.frame, isSelected && styles.selectedFrame]}>
              <ThemeContext value={THEMES[name]}>
                <ThemePreview />
              </ThemeContext>
            </View>
            <Row gap="xs" justify="center">
              {isSelected && <Icon name="check-circle" size={16} tone="action" />}
              <AppText
                variant="caption"
                weight="semibold"
                align="center"
                tone={isSelected ? 'action' : 'text'}
              >
                {t(`theme.${name}`)}
              </AppText>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  option: { flex: 1, gap: SPACING.xs },
  frame: { padding: 2, borderRadius: RADIUS.card, borderWidth: 2, borderColor: colors.border },
  selectedFrame: { borderColor: colors.action },
  preview: { padding: SPACING.sm, borderRadius: RADIUS.tile, backgroundColor: colors.background },
  previewSummary: { padding: 6, borderRadius: 6, backgroundColor: colors.summaryCard },
  previewRing: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    borderColor: colors.calories,
  },
  previewLine: { height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.summaryTrack },
  previewCard: { height: 16, borderRadius: 5, backgroundColor: colors.actionTint },
  previewButton: {
    alignSelf: 'center',
    width: 12,
    height: 12,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.action,
  },
}));
