import { usePathname } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Sos } from './describe-sos';
import { SosBanner } from './sos-banner';
import { SosCard } from './sos-card';
import { IsSosCardOpenContext } from './sos-card-context';
import { useCloseCallOutcome } from './use-close-call-outcome';
import { useFamilySos } from './use-family-sos';
import { useResolutionToast } from './use-resolution-toast';
import { useSiren } from './use-siren';
import { SosOpeningsContext, useSosOpenings } from './use-sos-openings';

/** Puts a banner above `children` while an SOS is unresolved, and covers them with one that the user has not opened. */
export function SosLayer({ children }: { children: ReactNode }): ReactNode {
  const unresolvedSos = useFamilySos();
  const openings = useSosOpenings();
  // The card that the user has touched stays until it is closed, also when another child's SOS arrives.
  const [selection, setSelection] = useState<{ alertId: string; pathname: string } | null>(null);
  const pathname = usePathname();
  const insets = useSafeAreaInsets();

  const hasBanner = unresolvedSos.length > 0;
  const screenInsets = useMemo(() => (hasBanner ? { ...insets, top: 0 } : insets), [hasBanner, insets]);
  const unopenedSos = unresolvedSos.find(({ alert }) => !openings.isOpened(alert));
  const selectedSos = unresolvedSos.find(({ alert }) => alert.id === selection?.alertId);
  const hasRouteCard = unresolvedSos.some(({ alert }) => pathname === `/sos/${alert.id}`);
  const shownSos = hasRouteCard ? undefined : (selectedSos ?? unopenedSos);
  // A tap on a notification or toast opens another screen, which the card must not hide.
  if (selection && selection.pathname !== pathname) setSelection(null);
  useSiren(unopenedSos !== undefined);
  useCloseCallOutcome(unopenedSos?.alert);
  useResolutionToast();

  function selectSos({ alert }: Sos): void {
    openings.openShownPress(alert);
    setSelection({ alertId: alert.id, pathname });
  }

  function closeSos({ alert }: Sos): void {
    openings.openShownPress(alert);
    setSelection(null);
  }

  return (
    <View style={styles.layer}>
      {hasBanner && <SosBanner unresolvedSos={unresolvedSos} />}
      <SafeAreaInsetsContext value={screenInsets}>
        <SosOpeningsContext value={openings}>
          <IsSosCardOpenContext value={shownSos !== undefined}>{children}</IsSosCardOpenContext>
        </SosOpeningsContext>
      </SafeAreaInsetsContext>
      {shownSos && (
        <SosCard
          sos={shownSos}
          unresolvedSos={unresolvedSos}
          onOpen={() => selectSos(shownSos)}
          onSelect={selectSos}
          onClose={() => closeSos(shownSos)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
