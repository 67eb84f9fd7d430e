import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import { FOCUSED_FIELD_OFFSET, RADIUS, SPACING } from '../../constants/layout';
import { useSheetGesture } from '../../hooks/useSheetGesture';
import { createStylesHook } from '../../hooks/useTheme';

import { Banner } from './Banner';
import { BottomInset } from './BottomInset';
import { Button } from './Button';
import { Footer } from './Footer';
import { Column, Row } from './Layout';
import { ModalLayer } from './ModalLayer';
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
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const requestClose = hasUnsavedChanges ? () => setIsConfirmingClose(true) : () => onClose?.();
  const { gesture, translationStyle } = useSheetGesture(requestClose);

  return (
    <ModalLayer onRequestClose={requestClose}>
      <Pressable
        aria-hidden
        accessible={false}
        focusable={false}
        style={[StyleSheet.absoluteFill, styles.scrim]}
        onPress={requestClose}
      />
      <SafeAreaView edges={['top']} style={styles.container}>
        <Animated.View
          onAccessibilityEscape={requestClose}
          style={[styles.sheet, isFullHeight && styles.fill, translationStyle]}
        >
          <GestureDetector gesture={gesture}>
            <View collapsable={false}>
              <SheetHeader title={title} onClose={requestClose} isCloseDisabled={!onClose} />
            </View>
          </GestureDetector>
          {isFullHeight ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <KeyboardAwareScrollView
              bottomOffset={FOCUSED_FIELD_OFFSET}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </KeyboardAwareScrollView>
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
          {Boolean(footer) && !isConfirmingClose && <Footer style={styles.footer}>{footer}</Footer>}
          <BottomInset />
        </Animated.View>
      </SafeAreaView>
    </ModalLayer>
  );
}

const useStyles = createStylesHook(colors => ({
  scrim: { backgroundColor: colors.scrim },
  container: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingTop: SPACING.md,
    pointerEvents: 'box-none',
  },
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
