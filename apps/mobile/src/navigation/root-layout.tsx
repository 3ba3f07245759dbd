import { PortalProvider } from '@gorhom/portal';
import { DarkTheme, DefaultTheme, SplashScreen, ThemeProvider, type Theme as NavigationTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { ModalHost } from '../design/modal-host';
import { ScrollScreen } from '../design/screen';
import { useTheme, type Theme } from '../design/theme';
import { ToastProvider } from '../design/toast';
import { ErrorState } from '../errors/error-state';
import { useErrorReporterUser } from '../errors/use-error-reporter-user';
import { useAppSelector } from '../store/hooks';
import { selectIsSessionRestored } from '../store/session.slice';
import { useConnectivityMonitors } from '../store/use-connectivity-monitors';
import { useSessionPersistence } from '../store/use-session-persistence';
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
            <ModalHost name="call">
              <ModalHost name="sos">
                <ModalHost name="sheets">
                  <RootStack />
                </ModalHost>
              </ModalHost>
            </ModalHost>
          )}
          {hasRestoreFailed && (
            <ScrollScreen>
              <ErrorState
                title="We couldn't open your account"
                query={{ error: restoreError, isFetching: false, refetch: retryRestore }}
              />
            </ScrollScreen>
          )}
        </PortalProvider>
      </ToastProvider>
    </ThemeProvider>
  );
}
