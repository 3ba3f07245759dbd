import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '../design/count-badge';
import { Text } from '../design/text';
import { useTheme } from '../design/theme';
import { MIN_TOUCH_TARGET, radius, spacing } from '../design/tokens';
import { Touchable } from '../design/touchable';

type TabRoute = BottomTabBarProps['state']['routes'][number];

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();

  function selectTab(route: TabRoute): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: Math.max(insets.bottom, spacing.small),
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      {state.routes.map((route, routeIndex) => {
        const { title = route.name, tabBarIcon, tabBarBadge = 0 } = descriptors[route.key]?.options ?? {};
        const isSelected = routeIndex === state.index;
        const colorName = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={tabBarBadge ? `${title}, ${tabBarBadge} unread` : title}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <View style={[styles.indicator, { backgroundColor: isSelected ? colors.primaryMuted : colors.surface }]}>
              {tabBarIcon?.({ focused: isSelected, color: colors[colorName], size: 22 })}
              <CountBadge count={Number(tabBarBadge)} style={styles.badge} />
            </View>
            <Text variant="captionStrong" color={colorName} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingTop: spacing.small, borderTopWidth: 1 },
  tab: { flex: 1, minHeight: MIN_TOUCH_TARGET, alignItems: 'center', gap: 2 },
  indicator: { width: 56, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  badge: { position: 'absolute', top: -6, left: 30 },
});
