import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { Button } from '../../design/button';
import { IconTile } from '../../design/icon-tile';
import { ListCard } from '../../design/list-card';
import { ListRow } from '../../design/list-row';
import { ErrorBanner } from '../../errors/error-banner';
import type { DeviceProps } from '../devices/device-route';
import { BindCountdown } from './bind-countdown';
import { useBindFlow } from './bind-flow';
import { describeImei } from './describe-bind-request';
import { PhotoUploadStatus } from './photo-upload-status';

export function PendingStatus({ device }: DeviceProps): ReactNode {
  return (
    <>
      <PhotoUploadStatus device={device} />
      <ListCard>
        <ListRow
          leading={<IconTile icon={Hourglass} tone="primary" />}
          title={device.isBindCodeSent ? 'Code sent to the watch' : 'Waiting for the watch'}
          subtitle={describeImei(device.imei)}
          annotation={<BindCountdown device={device} />}
        />
      </ListCard>
    </>
  );
}

export function CancelRequestFooter({ device }: DeviceProps): ReactNode {
  const { deleteRequest, requestDeletion } = useBindFlow();
  return (
    <>
      <ErrorBanner error={requestDeletion.error} />
      <Button variant="secondary" label="Cancel" onPress={() => void deleteRequest(device)} />
    </>
  );
}
