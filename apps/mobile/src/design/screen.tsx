import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Divider } from './divider';
import { ScrollIntoViewContext } from './scroll-target';
import { MAX_FONT_SCALE } from './text';
import { useTheme } from './theme';
import { spacing } from './tokens';
import { useRefreshControl } from './use-refresh-control';
import { useScrollContainer } from './use-scroll-container';

// Keeps the error line under the focused field visible above the keyboard.
const FOCUSED_FIELD_MARGIN = 56;

interface ScreenProps {
  header?: ReactNode;
  children: ReactNode;
}

/** The background, top inset and header of a screen whose content scrolls by itself, such as a FlashList. */
export function Screen({ header, children }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      {header !== undefined && <View style={{ paddingTop: insets.top }}>{header}</View>}
      {children}
    </View>
  );
}

interface ScrollScreenProps extends ScreenProps {
  /** The primary action. It stays at the bottom of the screen, and above the keyboard. */
  footer?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

export function ScrollScreen({ header, footer, onRefresh, children }: ScrollScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshControl = useRefreshControl(onRefresh);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  // The keyboard covers the scroll view without resizing it. The footer rises by less, because its inset is covered too.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const coveredHeight = Math.max(0, keyboardHeight - (footer ? bottomInset : 0));
  const { scrollViewRef, scrollViewProps, hasOverflow, scrollIntoView } =
    useScrollContainer<KeyboardAwareScrollViewRef>(coveredHeight);

  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        {...scrollViewProps}
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN * fontScale}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom: spacing.xxlarge + (footer ? 0 : bottomInset) }]}
      >
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={{ paddingBottom: bottomInset, backgroundColor: colors.background }}
        >
          {hasOverflow && <Divider />}
          <View style={styles.footer} onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.medium, paddingHorizontal: spacing.large, paddingTop: spacing.tiny },
  footer: { gap: spacing.small, paddingHorizontal: spacing.large, paddingVertical: spacing.medium },
});
