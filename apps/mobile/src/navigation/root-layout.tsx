import { PortalHost, PortalProvider } from '@gorhom/portal';
import { DarkTheme, DefaultTheme, SplashScreen, ThemeProvider, type Theme as NavigationTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { ModalBackground } from '../design/modal-background';
import { ScrollScreen } from '../design/screen';
import { useTheme, type Theme } from '../design/theme';
import { ToastProvider } from '../design/toast';
import { ErrorState } from '../errors/error-state';
import { useErrorReporterUser } from '../errors/use-error-reporter-user';
import { useAppSelector } from '../store/hooks';
import { selectIsSessionRestored } from '../store/session.slice';
import { useConnectivityMonitors } from '../store/use-connectivity-monitors';
import { useSessionPersistence } from '../store/use-session-persistence';
import { PORTAL_HOSTS } from './portal-hosts';
import { RootStack } from './root-stack';

function buildNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background, card: colors.surface } };
}

export function RootLayout(): ReactNode {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const isSessionRestored = useAppSelector(selectIsSessionRestored);
  const { restoreError, retryRestore } = useSessionPersistence();
  const hasRestoreFailed = restoreError !== undefined;
  useConnectivityMonitors();
  useErrorReporterUser();

  useEffect(() => {
    if (isSessionRestored || hasRestoreFailed) SplashScreen.hide();
  }, [isSessionRestored, hasRestoreFailed]);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="auto" />
      <ToastProvider>
        <PortalProvider shouldAddRootHost={false}>
          {isSessionRestored && (
            <ModalBackground>
              <RootStack />
            </ModalBackground>
          )}
          {hasRestoreFailed && (
            <ScrollScreen>
              <ErrorState
                title="We couldn't open your account"
                query={{ error: restoreError, isFetching: false, refetch: retryRestore }}
              />
            </ScrollScreen>
          )}
          <PortalHost name={PORTAL_HOSTS.sheets} />
          <PortalHost name={PORTAL_HOSTS.sos} />
          <PortalHost name={PORTAL_HOSTS.call} />
        </PortalProvider>
      </ToastProvider>
    </ThemeProvider>
  );
}
