import { router } from 'expo-router';

export const ALERTS_TAB_PATH = '/alerts';

/** From a pushed screen, `navigate` would push a second set of tabs. From another tab, `dismissTo` does nothing. */
export function openAlertsTab(): void {
  if (router.canDismiss()) router.dismissTo(ALERTS_TAB_PATH);
  else router.navigate(ALERTS_TAB_PATH);
}
