import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { FOCUSED_FIELD_OFFSET, SPACING } from '../../constants/layout';
import type { ColorToken } from '../../constants/themes';
import { createStylesHook, useTheme } from '../../hooks/useTheme';

import { BottomInset } from './BottomInset';
import { Footer } from './Footer';
import { StorageBanner } from './StorageBanner';
import { ToastHost } from './ToastHost';

export interface ScreenProps {
  /** Fixed above the content: a ScreenHeader, a SheetHeader or a tab's own header. */
  header?: ReactNode;
  /** Buttons with `fill`, fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** Set for a form sheet, which starts below the status bar. */
  isSheet?: boolean;
  /** The colour behind the status bar; defaults to the screen's background. */
  statusBarTone?: ColorToken;
  children: ReactNode;
}

/** Spread on the ScrollView, FlatList or SectionList that fills a Screen. */
export const SCREEN_SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  // Without it, an Android form sheet intercepts the scroll gesture.
  nestedScrollEnabled: true,
  contentContainerStyle: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xxl,
  },
} satisfies ScrollViewProps;

/** The frame of every screen: safe areas, keyboard avoidance, storage errors and toasts. */
export function Screen({
  header,
  footer,
  isSheet,
  statusBarTone = 'background',
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    // A modal screen is outside the root provider's native view, so each screen has its own.
    <SafeAreaProvider style={styles.screen}>
      {!isSheet && (
        <SafeAreaView edges={['top']} style={{ backgroundColor: colors[statusBarTone] }} />
      )}
      <SafeAreaView testID="screen" edges={['left', 'right']} style={styles.screen}>
        {header}
        <StorageBanner />
        <View collapsable={false} style={styles.body}>
          {children}
          <ToastHost />
        </View>
        {Boolean(footer) && <Footer style={styles.footer}>{footer}</Footer>}
      </SafeAreaView>
      {!isTab && <BottomInset />}
    </SafeAreaProvider>
  );
}

interface ScrollScreenProps extends ScreenProps {
  /** A change of this value remounts the content, scrolled to the top. */
  contentKey?: string;
}

/** A Screen whose content scrolls, with the standard gap between its children. */
export function ScrollScreen({
  contentKey,
  children,
  ...screenProps
}: ScrollScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_OFFSET}
        key={contentKey}
        {...SCREEN_SCROLL_PROPS}
        contentContainerStyle={[SCREEN_SCROLL_PROPS.contentContainerStyle, styles.content]}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { gap: SPACING.md },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
