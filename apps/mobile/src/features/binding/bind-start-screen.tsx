import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { StackHeader } from '../../design/headers';
import { ScrollScreen } from '../../design/screen';
import { ListSkeleton } from '../../design/skeleton';
import { ErrorState } from '../../errors/error-state';
import { DeviceRoute, type DeviceProps } from '../devices/device-route';
import { useBindFlow } from './bind-flow';
import { buildBindFormValues, EMPTY_BIND_FORM } from './bind-form';
import { useListWatchGatewaysQuery } from './binding.api';
import { ChooseWatchStep } from './choose-watch-step';
import { getFlowTitle } from './describe-bind-request';
import { EnterImeiScreen } from './enter-imei-screen';

/** With a `deviceId` parameter, the flow replaces the watch of that device. */
export function BindStartScreen(): ReactNode {
  const { deviceId } = useLocalSearchParams<{ deviceId?: string }>();
  return deviceId === undefined ? <FirstStep /> : <DeviceRoute screen={ReplacementStart} />;
}

function ReplacementStart({ device }: DeviceProps): ReactNode {
  const { form, isReplacement } = useBindFlow();
  const { reset } = form;

  useEffect(() => {
    if (isReplacement) return;
    const { imei, protocol } = EMPTY_BIND_FORM;
    reset({ ...buildBindFormValues(device), imei, protocol, replacesDeviceId: device.id });
  }, [isReplacement, device, reset]);

  return isReplacement && <FirstStep />;
}

/** Asks for the kind of watch only if the server accepts more than one. */
function FirstStep(): ReactNode {
  const { isReplacement } = useBindFlow();
  const query = useListWatchGatewaysQuery();
  if (query.data) return query.data.length === 0 ? <EnterImeiScreen /> : <ChooseWatchStep gateways={query.data} />;
  return (
    <ScrollScreen header={<StackHeader title={getFlowTitle(isReplacement)} />}>
      {query.error ? (
        <ErrorState title="We couldn't get started" query={query} />
      ) : (
        <ListSkeleton label="Getting ready" rowCount={2} />
      )}
    </ScrollScreen>
  );
}
