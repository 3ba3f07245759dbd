import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { ScrollIntoViewContext } from '../../design/scroll-target';
import { radius, spacing } from '../../design/tokens';
import { Touchable } from '../../design/touchable';
import { useScrollContainer } from '../../design/use-scroll-container';
import { useSheetStyles } from '../../design/use-sheet-styles';
import { useTextSpace } from '../../design/use-text-space';
import { calculateSheetHeights, SHEET_HANDLE_HEIGHT } from './sheet-heights';

const COLLAPSED_INDEX = 0;
const DEFAULT_INDEX = 1;
const FULL_INDEX = 2;
const ESTIMATED_SUMMARY_HEIGHT = 60;
const ESTIMATED_CONTENT_HEIGHT = 171;

interface MapSheetProps {
  /** The part that stays visible when the sheet is collapsed. */
  summary: ReactNode;
  /** Buttons that float over the map and follow the sheet's top edge up to its default height. */
  floatingButtons: ReactNode;
  /** The height of the map's header, which the sheet never covers. */
  headerHeight: number;
  /** Content that exceeds this height scrolls, and lets the user raise the sheet. */
  maxDefaultHeight: number;
  isHeightFixed?: boolean;
  /** False lowers a raised sheet to its default height. */
  canRise?: boolean;
  /** Reports the height that the map has to keep clear. A raised sheet covers the map without changing it. */
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

/** A sheet over a map. A drag, or a press on its handle, moves it between its heights. */
export function MapSheet({
  summary,
  floatingButtons,
  headerHeight,
  maxDefaultHeight,
  isHeightFixed = false,
  canRise = true,
  onHeightChange,
  children,
}: MapSheetProps): ReactNode {
  const { backgroundStyle, handleIndicatorStyle } = useSheetStyles();
  const { isShort } = useTextSpace();
  const [mapHeight, setMapHeight] = useState(0);
  const [summaryHeight, setSummaryHeight] = useState(ESTIMATED_SUMMARY_HEIGHT);
  const [contentHeight, setContentHeight] = useState(ESTIMATED_CONTENT_HEIGHT);
  const { collapsedHeight, defaultHeight, fullHeight } = calculateSheetHeights({
    summaryHeight,
    contentHeight,
    maxDefaultHeight,
    isHeightFixed,
    availableHeight: canRise ? mapHeight - headerHeight : maxDefaultHeight,
  });
  const snapPoints = useMemo(
    () => [collapsedHeight, defaultHeight, fullHeight].filter((snapPoint) => snapPoint !== null),
    [collapsedHeight, defaultHeight, fullHeight],
  );

  const [snapIndex, setSnapIndex] = useState(DEFAULT_INDEX);
  if (snapIndex >= snapPoints.length) setSnapIndex(DEFAULT_INDEX);
  const isCollapsed = snapIndex === COLLAPSED_INDEX;
  const nextSnapIndex = (snapIndex + 1) % snapPoints.length;
  const height = snapPoints[snapIndex] ?? defaultHeight;
  const reservedHeight = Math.min(height, defaultHeight);
  useEffect(() => onHeightChange(reservedHeight), [reservedHeight, onHeightChange]);

  const sheetTop = useSharedValue(0);
  const topEdgeStyle = useAnimatedStyle(() => ({ height: Math.max(sheetTop.get(), mapHeight - defaultHeight) }));

  const isScrollable = !isCollapsed && SHEET_HANDLE_HEIGHT + contentHeight > height;
  // The sheet is always laid out at its greatest height, so the end of its scroll view can lie below the screen.
  const offscreenHeight = (fullHeight ?? defaultHeight) - height;
  const { scrollViewRef, scrollViewProps, scrollIntoView } = useScrollContainer<ScrollView>(offscreenHeight);
  useEffect(() => {
    if (isCollapsed) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [isCollapsed, scrollViewRef]);

  const sheetRef = useRef<BottomSheet>(null);
  // `snapIndex` changes only when `expand` has finished, so it cannot lower a sheet that is still rising.
  useEffect(() => {
    if (!canRise && !isCollapsed) sheetRef.current?.snapToIndex(DEFAULT_INDEX);
  }, [canRise, isCollapsed]);

  function moveToNextHeight(): void {
    // BottomSheet applies new `snapPoints` in a later frame, and until then throws for the `index` of an added one.
    if (nextSnapIndex === FULL_INDEX) sheetRef.current?.expand();
    else setSnapIndex(nextSnapIndex);
  }

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.layer]}
      onLayout={({ nativeEvent }) => setMapHeight(nativeEvent.layout.height)}
    >
      <Animated.View style={[styles.floatingButtons, isShort && styles.buttonRow, topEdgeStyle]}>
        {floatingButtons}
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        index={snapIndex}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        animateOnMount={false}
        animatedPosition={sheetTop}
        handleComponent={null}
        backgroundStyle={backgroundStyle}
        onChange={setSnapIndex}
      >
        <Touchable
          label={nextSnapIndex === COLLAPSED_INDEX ? 'Show more of the map' : 'Show more details'}
          hitSlop={{ bottom: SHEET_HANDLE_HEIGHT }}
          onPress={moveToNextHeight}
          style={styles.handle}
        >
          <View style={[styles.handleIndicator, handleIndicatorStyle]} />
        </Touchable>
        {/* While the content fits, its gesture handler is not `enabled`, so a drag on it moves the sheet. */}
        <ScrollView
          ref={scrollViewRef}
          {...scrollViewProps}
          bounces={false}
          enabled={isScrollable}
          scrollEnabled={isScrollable}
          contentContainerStyle={{ paddingBottom: offscreenHeight }}
        >
          <View style={styles.content} onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}>
            <View style={styles.section} onLayout={({ nativeEvent }) => setSummaryHeight(nativeEvent.layout.height)}>
              {summary}
            </View>
            <View style={styles.section}>
              <ScrollIntoViewContext value={isCollapsed ? null : scrollIntoView}>{children}</ScrollIntoViewContext>
            </View>
          </View>
        </ScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
  floatingButtons: {
    position: 'absolute',
    top: 0,
    right: spacing.large,
    justifyContent: 'flex-end',
    gap: spacing.small,
    paddingBottom: spacing.medium,
    pointerEvents: 'box-none',
  },
  // In a short window, a column of buttons would overlap the header.
  buttonRow: { flexDirection: 'row', alignItems: 'flex-end' },
  // `zIndex` puts the handle's `hitSlop` above the scroll view.
  handle: { zIndex: 1, height: SHEET_HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handleIndicator: { borderRadius: radius.pill },
  content: { paddingHorizontal: spacing.large, paddingBottom: spacing.tiny },
  section: { gap: spacing.medium, paddingBottom: spacing.medium },
});
