import type { Alert } from '@family-safety/contract/alerts';
import { Redirect, router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { use, useEffect, useEffectEvent, type ReactNode } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { useGetAlertQuery } from '../alerts/alerts.api';
import { callScreenHidden } from '../calls/call.slice';
import { useListDevicesQuery } from '../devices/devices.api';
import { buildSos } from './describe-sos';
import { ResolvedSos } from './resolved-sos';
import { SosCard } from './sos-card';
import { UnloadedSos } from './unloaded-sos';
import { useFamilySos } from './use-family-sos';
import { SosOpeningsContext } from './use-sos-openings';

type SosParams = {
  alertId: string;
  /** Differs for each tap, so that a tap also counts while this screen is already showing. */
  tappedAt?: string;
  /** Set by a notification. */
  deviceId?: string;
  /** Set by a notification: the press that it announced. */
  pressCount?: string;
};

/** The newest press that the user has seen, in the notification or on the card. Every SOS has a first press. */
function getSeenPressCount(pressCountParam: string | undefined, alert: Alert | undefined): number {
  const notifiedPressCount = Number.isSafeInteger(Number(pressCountParam)) ? Number(pressCountParam) : 1;
  return Math.max(notifiedPressCount, alert?.type === 'sos' ? alert.payload.pressCount : 1);
}

/** The user gets here only by a tap, on a notification, the banner or the Alerts list, so arriving opens the SOS. */
export function SosScreen(): ReactNode {
  const { alertId, tappedAt, deviceId, pressCount } = useLocalSearchParams<SosParams>();
  const alertQuery = useGetAlertQuery(alertId);
  const unresolvedSos = useFamilySos();
  const alert = unresolvedSos.find((sos) => sos.alert.id === alertId)?.alert ?? alertQuery.currentData;
  const { device } = useListDevicesQuery(undefined, {
    selectFromResult: ({ data }) => ({ device: data?.find(({ id }) => id === (alert?.deviceId ?? deviceId)) }),
  });
  const isFocused = useIsFocused();
  const openings = use(SosOpeningsContext);
  const dispatch = useAppDispatch();

  const handleTap = useEffectEvent(() => {
    dispatch(callScreenHidden());
    openings?.openPress({ alertId, pressCount: getSeenPressCount(pressCount, alert) });
  });
  useEffect(() => handleTap(), [alertId, tappedAt]);

  if (!alert) return <UnloadedSos alertQuery={alertQuery} device={device} />;
  if (alert.type !== 'sos') return <Redirect href={`/alerts/${alert.id}`} />;

  const sos = buildSos(alert, device && [device]);
  if (alert.payload.resolution) return <ResolvedSos sos={sos} resolution={alert.payload.resolution} />;
  // The card is in a portal, where it would also cover a screen that is pushed over this one.
  if (!isFocused) return null;
  return (
    <SosCard
      sos={sos}
      unresolvedSos={unresolvedSos}
      onOpen={() => openings?.openShownPress(alert)}
      onSelect={({ alert: otherAlert }) =>
        router.setParams({ alertId: otherAlert.id, deviceId: otherAlert.deviceId, pressCount: undefined })
      }
      onClose={() => router.back()}
    />
  );
}
