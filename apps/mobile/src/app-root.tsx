import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { AppProviders } from './app-providers';
import { FONT_SOURCES } from './design/fonts';
import type { PlatformServices } from './platform/platform-services';

const routeContext = require.context('./app', true, /\.tsx$/);

/** The whole app. Each entry point renders it with its own `services`. */
export function AppRoot({ services }: { services: PlatformServices }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  // After a `fontError`, text falls back to the system font.
  if (!areFontsLoaded && !fontError) return null;
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
