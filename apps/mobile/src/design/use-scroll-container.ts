import { useCallback, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import type { ScrollIntoView } from './scroll-target';
import { spacing } from './tokens';

interface ScrollContainer<Instance> {
  scrollViewRef: RefObject<Instance | null>;
  scrollViewProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange' | 'onScroll' | 'scrollEventThrottle'>;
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
  const offsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const coveredHeightRef = useRef(coveredHeight);
  useLayoutEffect(() => {
    coveredHeightRef.current = coveredHeight;
  }, [coveredHeight]);

  const scrollIntoView = useCallback<ScrollIntoView>(
    (target) => {
      const scrollView = scrollViewRef.current;
      const viewport = scrollView?.getNativeScrollRef()?.getBoundingClientRect();
      if (!scrollView || !viewport) return;
      const visibleBottom = viewport.top + viewportHeight - coveredHeightRef.current;
      const hiddenHeight = target.getBoundingClientRect().bottom + spacing.small - visibleBottom;
      if (hiddenHeight > 0) scrollView.scrollTo({ y: offsetRef.current + hiddenHeight, animated: false });
    },
    [viewportHeight],
  );

  return {
    scrollViewRef,
    scrollViewProps: {
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => void (offsetRef.current = nativeEvent.contentOffset.y),
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
    // The two heights are rounded separately.
    hasOverflow: contentHeight - viewportHeight > 1,
    scrollIntoView,
  };
}
