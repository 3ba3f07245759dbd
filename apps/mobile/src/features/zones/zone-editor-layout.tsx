import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView, useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton, StackHeader } from '../../design/headers';
import { Screen } from '../../design/screen';
import { useTheme } from '../../design/theme';
import { MIN_TOUCH_TARGET, radius, shadows, spacing } from '../../design/tokens';
import type { MapPadding } from '../../platform/map-view';

const MAP_HEIGHT_FRACTION = 0.33;

interface ZoneEditorLayoutProps {
  /** Shown when there is no map. */
  title: string;
  headerAction?: ReactNode;
  renderMap: ((padding: MapPadding) => ReactNode) | null;
  footer: ReactNode;
  scrollViewRef: Ref<ScrollView>;
  children: ReactNode;
}

/** A map above a panel with a scrolling form, whose `footer` stays above the keyboard. */
export function ZoneEditorLayout({
  title,
  headerAction,
  renderMap,
  footer,
  scrollViewRef,
  children,
}: ZoneEditorLayoutProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.root, { backgroundColor: colors.surface }]}
    >
      <Screen header={renderMap ? undefined : <StackHeader title={title} action={headerAction} />}>
        {renderMap && <MapHeader renderMap={renderMap} action={headerAction} />}
        <View style={[styles.panel, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}>
          <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
            {children}
          </ScrollView>
          <View style={[styles.footer, { borderColor: colors.border }]}>{footer}</View>
        </View>
      </Screen>
    </KeyboardAvoidingView>
  );
}

interface MapHeaderProps {
  renderMap: (padding: MapPadding) => ReactNode;
  action: ReactNode;
}

/** Collapses to the height of its buttons as the keyboard opens. The map keeps its size, and the panel covers it. */
function MapHeader({ renderMap, action }: MapHeaderProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const { progress: keyboardProgress } = useReanimatedKeyboardAnimation();
  const expandedHeight = Math.round(windowHeight * MAP_HEIGHT_FRACTION);
  const collapsedHeight = insets.top + MIN_TOUCH_TARGET + 2 * spacing.small;
  const heightStyle = useAnimatedStyle(() => ({
    height: interpolate(keyboardProgress.value, [0, 1], [expandedHeight, collapsedHeight]),
  }));

  return (
    <Animated.View style={heightStyle}>
      <View style={[styles.buttons, { top: insets.top + spacing.small }]}>
        <BackButton />
        {action}
      </View>
      <View style={{ height: expandedHeight + radius.sheet, backgroundColor: colors.surfaceMuted }}>
        {renderMap({ top: insets.top, bottom: radius.sheet })}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  buttons: {
    position: 'absolute',
    left: spacing.large,
    right: spacing.large,
    zIndex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  panel: {
    flex: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: shadows.floating,
    overflow: 'hidden',
  },
  form: { gap: spacing.tiny, padding: spacing.large },
  footer: { gap: spacing.small, paddingHorizontal: spacing.large, paddingVertical: spacing.medium, borderTopWidth: 1 },
});
