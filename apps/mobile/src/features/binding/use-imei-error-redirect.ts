import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useBindFlow } from './bind-flow';

/** The server can refuse the IMEI, whose field and error are on an earlier step. */
export function useImeiErrorRedirect(): void {
  const { imeiErrorMessage, imeiPath } = useBindFlow();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && imeiErrorMessage !== undefined) router.dismissTo(imeiPath);
  }, [isFocused, imeiErrorMessage, imeiPath]);
}
