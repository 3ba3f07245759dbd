import { useMemo } from 'react';
import { useLocaleSettings } from './use-locale-settings';

/** Returns a function that formats a number in the phone's locale, such as "6,000". */
export function useNumberFormatter(): (value: number) => string {
  const { languageTag } = useLocaleSettings();
  const numberFormat = useMemo(() => new Intl.NumberFormat(languageTag), [languageTag]);
  return (value) => numberFormat.format(value);
}
