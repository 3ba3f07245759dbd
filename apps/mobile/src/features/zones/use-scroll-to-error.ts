import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { FormState } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import type { ZoneFormValues } from './zone-form';

/** Returns the ref of the form's scroll view, which a refused submission scrolls to the end that has the error. */
export function useScrollToError({ errors, submitCount }: FormState<ZoneFormValues>): RefObject<ScrollView | null> {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToError = useEffectEvent(() => {
    if (errors.name ?? errors.centerText) scrollViewRef.current?.scrollTo({ y: 0 });
    else if (errors.endTime ?? errors.days) scrollViewRef.current?.scrollToEnd();
  });
  useEffect(() => scrollToError(), [submitCount]);
  return scrollViewRef;
}
