import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../../constants/layout';
import { useSheetGesture } from '../../hooks/useSheetGesture';
import { createStylesHook } from '../../hooks/useTheme';

import { Banner } from './Banner';
import { Button } from './Button';
import { Column, Row } from './Layout';
import { SheetHeader } from './SheetHeader';

interface BottomSheetProps {
  title: string;
  /** Omit to prevent dismissal while an operation runs. */
  onClose?: () => void;
  /** Buttons with `fill`, fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** Asks for confirmation before the user dismisses the sheet. */
  hasUnsavedChanges?: boolean;
  /** Takes the full height without a ScrollView, for content that has its own list. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/**
 * A modal sheet over the current screen, open while mounted. iOS presents one modal per parent:
 * render a second sheet among the children of the first, never as its sibling.
 */
export function BottomSheet({
  title,
  onClose,
  footer,
  hasUnsavedChanges,
  isFullHeight,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const requestClose = hasUnsavedChanges ? () => setIsConfirmingClose(true) : () => onClose?.();
  const { gesture, translationStyle } = useSheetGesture(requestClose);

  return (
    <Modal
      transparent
      animationType="none"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={requestClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable
          accessible={false}
          focusable={false}
          style={StyleSheet.absoluteFill}
          onPress={requestClose}
        />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { paddingTop: insets.top + SPACING.md }]}
        >
          <Animated.View
            onAccessibilityEscape={requestClose}
            style={[
              styles.sheet,
              isFullHeight && styles.fill,
              { paddingBottom: insets.bottom },
              translationStyle,
            ]}
          >
            <GestureDetector gesture={gesture}>
              <View collapsable={false}>
                <SheetHeader title={title} onClose={requestClose} isCloseDisabled={!onClose} />
              </View>
            </GestureDetector>
            {isFullHeight ? (
              <View style={styles.fill}>{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
            {isConfirmingClose && (
              <Column gap="sm" style={styles.footer}>
                <Banner title={t('discard.title')} />
                <Row gap="sm" wrap>
                  <Button
                    fill
                    variant="outline"
                    label={t('discard.cancel')}
                    onPress={() => setIsConfirmingClose(false)}
                  />
                  <Button fill variant="danger" label={t('discard.confirm')} onPress={onClose} />
                </Row>
              </Column>
            )}
            {Boolean(footer) && !isConfirmingClose && (
              <Row gap="sm" wrap align="stretch" style={styles.footer}>
                {footer}
              </Row>
            )}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStylesHook(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  fill: { flex: 1 },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
}));
