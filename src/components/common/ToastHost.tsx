import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';
import { CurrentToastContext, useToast } from '../../hooks/useToast';

import { AppText } from './AppText';
import { Row } from './Layout';
import { Touchable } from './Touchable';

/** Each screen has a host, because a native sheet covers every view outside its own screen. */
export function ToastHost(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const toast = useContext(CurrentToastContext);
  const { hideToast } = useToast();
  const isFocused = useIsFocused();
  if (!toast || !isFocused) {
    return null;
  }
  const undoAction = toast.onUndo && { label: t('actions.undo'), onPress: toast.onUndo };
  const actions = [toast.action, undoAction].filter(action => action !== undefined);
  return (
    <Row wrap justify="flex-end" style={styles.toast}>
      <AppText tone="onSummary" numberOfLines={4} style={styles.message}>
        {toast.message}
      </AppText>
      <Row gap="md">
        {actions.map(action => (
          <Touchable
            key={action.label}
            style={styles.action}
            onPress={() => {
              hideToast();
              return action.onPress();
            }}
          >
            <AppText variant="label" weight="bold" tone="onSummaryCalories">
              {action.label}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: SPACING.xl,
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
    backgroundColor: colors.summaryTile,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  message: { flexGrow: 1, flexBasis: 150, marginVertical: 10 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
