import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { radius, spacing } from '../../design/tokens';
import { Touchable } from '../../design/touchable';
import { useSheetStyles } from '../../design/use-sheet-styles';

const HANDLE_HEIGHT = 24;
const COLLAPSED_INDEX = 0;
const EXPANDED_INDEX = 1;
const MAX_COLLAPSED_FRACTION = 0.75;
const ESTIMATED_SUMMARY_HEIGHT = 60;
const ESTIMATED_CONTENT_HEIGHT = 171;

interface MapSheetProps {
  /** The part that stays visible when the sheet is collapsed. */
  summary: ReactNode;
  /** Buttons that float over the map and move with the sheet's top edge. */
  floatingButtons: ReactNode;
  /** Content that exceeds this height scrolls. */
  maxHeight: number;
  /** True makes the expanded sheet `maxHeight` high, so that it stays still when its content changes. */
  isHeightFixed?: boolean;
  /** Reports the height at which the sheet rests. */
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

/** A sheet over a map. A drag, or a press on its handle, collapses it to `summary`. */
export function MapSheet({
  summary,
  floatingButtons,
  maxHeight,
  isHeightFixed = false,
  onHeightChange,
  children,
}: MapSheetProps): ReactNode {
  const { backgroundStyle, handleIndicatorStyle } = useSheetStyles();
  const [isExpanded, setIsExpanded] = useState(true);
  const [summaryHeight, setSummaryHeight] = useState(ESTIMATED_SUMMARY_HEIGHT);
  const [contentHeight, setContentHeight] = useState(ESTIMATED_CONTENT_HEIGHT);
  const sheetTop = useSharedValue(0);
  const topEdgeStyle = useAnimatedStyle(() => ({ height: sheetTop.get() }));

  const collapsedHeight = Math.min(HANDLE_HEIGHT + summaryHeight, maxHeight * MAX_COLLAPSED_FRACTION);
  const expandedHeight = isHeightFixed ? maxHeight : Math.min(HANDLE_HEIGHT + contentHeight, maxHeight);
  const snapPoints = useMemo(() => [collapsedHeight, expandedHeight], [collapsedHeight, expandedHeight]);
  const height = isExpanded ? expandedHeight : collapsedHeight;
  useEffect(() => onHeightChange(height), [height, onHeightChange]);

  const isScrollable = isExpanded && HANDLE_HEIGHT + contentHeight > maxHeight;
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (!isExpanded) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [isExpanded]);

  return (
    <>
      <Animated.View style={[styles.floatingButtons, topEdgeStyle]}>{floatingButtons}</Animated.View>
      <BottomSheet
        accessible={false}
        index={isExpanded ? EXPANDED_INDEX : COLLAPSED_INDEX}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        animateOnMount={false}
        animatedPosition={sheetTop}
        handleComponent={null}
        backgroundStyle={backgroundStyle}
        onChange={(index) => setIsExpanded(index === EXPANDED_INDEX)}
      >
        <Touchable
          label="Location details"
          aria-expanded={isExpanded}
          hitSlop={{ bottom: HANDLE_HEIGHT }}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.handle}
        >
          <View style={[styles.handleIndicator, handleIndicatorStyle]} />
        </Touchable>
        {/* While the content fits, its gesture handler is not `enabled`, so a drag on it moves the sheet. */}
        <ScrollView ref={scrollViewRef} bounces={false} enabled={isScrollable} scrollEnabled={isScrollable}>
          <View style={styles.content} onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}>
            <View style={styles.section} onLayout={({ nativeEvent }) => setSummaryHeight(nativeEvent.layout.height)}>
              {summary}
            </View>
            <View style={styles.section}>{children}</View>
          </View>
        </ScrollView>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  floatingButtons: {
    position: 'absolute',
    top: 0,
    right: spacing.large,
    justifyContent: 'flex-end',
    gap: spacing.small,
    paddingBottom: spacing.medium,
    pointerEvents: 'box-none',
  },
  // `zIndex` puts the handle's `hitSlop` above the scroll view.
  handle: { zIndex: 1, height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handleIndicator: { borderRadius: radius.pill },
  content: { paddingHorizontal: spacing.large, paddingBottom: spacing.tiny },
  section: { gap: spacing.medium, paddingBottom: spacing.medium },
});
