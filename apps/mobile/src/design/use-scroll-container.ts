import { useCallback, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import type { ScrollIntoView } from './scroll-target';
import { spacing } from './tokens';

/** React Native has this method, and its type declarations omit it. */
interface InnerViewOwner {
  getInnerViewRef(): View;
}

interface ScrollContainer<Instance> {
  scrollViewRef: RefObject<Instance | null>;
  scrollViewProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;
  /** True while the content is taller than the scroll view. */
  hasOverflow: boolean;
  /** Scrolls down until the bottom edge of `target` is visible. */
  scrollIntoView: ScrollIntoView;
}

/** `coveredHeight` is the bottom part of the scroll view that the user cannot see. A change of it does not scroll. */
export function useScrollContainer<Instance extends ScrollView = ScrollView>(
  coveredHeight = 0,
): ScrollContainer<Instance> {
  const scrollViewRef = useRef<Instance>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const coveredHeightRef = useRef(coveredHeight);
  useLayoutEffect(() => {
    coveredHeightRef.current = coveredHeight;
  }, [coveredHeight]);

  const scrollIntoView = useCallback<ScrollIntoView>(
    (target) => {
      const scrollView = scrollViewRef.current as (Instance & InnerViewOwner) | null;
      const viewport = scrollView?.getNativeScrollRef()?.getBoundingClientRect();
      if (!scrollView || !viewport) return;
      const visibleBottom = viewport.top + viewportHeight - coveredHeightRef.current;
      const hiddenHeight = target.getBoundingClientRect().bottom + spacing.small - visibleBottom;
      const scrollOffset = viewport.top - scrollView.getInnerViewRef().getBoundingClientRect().top;
      if (hiddenHeight > 0) scrollView.scrollTo({ y: scrollOffset + hiddenHeight, animated: false });
    },
    [viewportHeight],
  );

  return {
    scrollViewRef,
    scrollViewProps: {
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
    // The two heights are rounded separately.
    hasOverflow: contentHeight - viewportHeight > 1,
    scrollIntoView,
  };
}
