import { router, type Href } from 'expo-router';

/** From a pushed screen, `navigate` would push a second set of tabs. From another tab, `dismissTo` does nothing. */
export function openTab(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
