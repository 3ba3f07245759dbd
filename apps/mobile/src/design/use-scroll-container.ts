import { useCallback, useRef, useState, type RefObject } from 'react';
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

export function useScrollContainer<Instance extends ScrollView = ScrollView>(): ScrollContainer<Instance> {
  const scrollViewRef = useRef<Instance>(null);
  const offsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);

  const scrollIntoView = useCallback<ScrollIntoView>(
    (target) => {
      const scrollView = scrollViewRef.current;
      const viewport = scrollView?.getNativeScrollRef()?.getBoundingClientRect();
      if (!scrollView || !viewport) return;
      const hiddenHeight = target.getBoundingClientRect().bottom + spacing.small - (viewport.top + viewportHeight);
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
