import { createContext, use, useEffect, useRef, useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export type ScrollIntoView = (target: View) => void;

/** A scroll view provides the `scrollIntoView` of its `useScrollContainer`. */
export const ScrollIntoViewContext = createContext<ScrollIntoView | null>(null);

/** Scrolls into view when it appears, and when its height or that of its scroll view changes. */
export function ScrollTarget(props: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const scrollIntoView = use(ScrollIntoViewContext);
  const viewRef = useRef<View>(null);
  const [height, setHeight] = useState<number>();
  useEffect(() => {
    if (viewRef.current && height !== undefined) scrollIntoView?.(viewRef.current);
  }, [scrollIntoView, height]);
  return <View ref={viewRef} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} {...props} />;
}
