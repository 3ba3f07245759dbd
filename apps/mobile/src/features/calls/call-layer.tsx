import { Portal } from '@gorhom/portal';
import { useEffect, useState, type ReactNode } from 'react';
import { ModalPortal } from '../../design/modal-host';
import { usePlatformServices } from '../../platform/platform-services';
import { useAppSocket } from '../../realtime/app-socket-context';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { DeviceSummary } from '../devices/device-summary';
import { useDeviceSummaries } from '../devices/use-device-summaries';
import { CallOutcomeScreen } from './call-outcome-screen';
import { CallScreen } from './call-screen';
import { callClosed, selectCallRequest, selectCallScreen, type CallRequest } from './call.slice';
import { MinimizedCall } from './minimized-call';
import { PhoneCall } from './phone-call';
import { useIncomingCalls } from './use-incoming-calls';

/** Shows the current call above every screen, sheet and SOS card. */
export function CallLayer(): ReactNode {
  useIncomingCalls();
  const dispatch = useAppDispatch();
  const request = useAppSelector(selectCallRequest);
  const { devices, query } = useDeviceSummaries({ skip: request === null });
  const device = devices?.find(({ id }) => id === request?.deviceId);
  const isDeviceRemoved = request !== null && devices !== undefined && !query.isFetching && !device;

  useEffect(() => {
    if (isDeviceRemoved) dispatch(callClosed());
  }, [isDeviceRemoved, dispatch]);

  return request && device ? <OpenCall key={request.key} request={request} device={device} /> : null;
}

/** The call lasts at most as long as this component is mounted. */
function OpenCall({ request, device }: { request: CallRequest; device: DeviceSummary }): ReactNode {
  const { callTransport, foregroundMonitor } = usePlatformServices();
  const appSocket = useAppSocket();
  const dispatch = useAppDispatch();
  const { outcome, isMinimized } = useAppSelector(selectCallScreen);
  const [phoneCall] = useState(
    () =>
      new PhoneCall({ request, childName: device.childName, callTransport, foregroundMonitor, appSocket, dispatch }),
  );

  useEffect(() => {
    phoneCall.start();
    return () => phoneCall.hangUp();
  }, [phoneCall]);

  if (isMinimized) {
    return (
      <Portal hostName="call">
        <MinimizedCall device={device} phoneCall={phoneCall} />
      </Portal>
    );
  }
  return (
    <ModalPortal hostName="call">
      {outcome ? (
        <CallOutcomeScreen device={device} kind={request.kind} outcome={outcome} />
      ) : (
        <CallScreen device={device} request={request} phoneCall={phoneCall} />
      )}
    </ModalPortal>
  );
}
