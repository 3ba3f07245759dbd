import { act, renderHook } from '@testing-library/react-native';
import type { LayoutChangeEvent, ScrollView, View } from 'react-native';
import { useScrollContainer } from './use-scroll-container';

/** The viewport spans y=100 to y=600 and is scrolled by 1,000. A target gets a margin of 8. */
function scrollTargetIntoView(targetBottom: number, coveredHeight: number) {
  const scrollTo = jest.fn();
  const getNativeScrollRef = () => ({ getBoundingClientRect: () => ({ top: 100 }) });
  const getInnerViewRef = () => ({ getBoundingClientRect: () => ({ top: -900 }) });
  const { result } = renderHook(() => useScrollContainer(coveredHeight));
  result.current.scrollViewRef.current = { scrollTo, getNativeScrollRef, getInnerViewRef } as unknown as ScrollView;
  act(() =>
    result.current.scrollViewProps.onLayout?.({ nativeEvent: { layout: { height: 500 } } } as LayoutChangeEvent),
  );

  result.current.scrollIntoView({ getBoundingClientRect: () => ({ bottom: targetBottom }) } as View);
  return scrollTo.mock.calls.map(([{ y }]) => y);
}

test('a visible target causes no scrolling', () => {
  expect(scrollTargetIntoView(592, 0)).toEqual([]);
});

test('a target below the viewport scrolls up to its bottom edge', () => {
  expect(scrollTargetIntoView(642, 0)).toEqual([1050]);
});

test('a target within coveredHeight scrolls above it', () => {
  expect(scrollTargetIntoView(592, 300)).toEqual([1300]);
});
