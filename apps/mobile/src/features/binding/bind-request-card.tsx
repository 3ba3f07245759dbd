import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { IconTile } from '../../design/icon-tile';
import { ListCard } from '../../design/list-card';
import { ListRow } from '../../design/list-row';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { BindCountdown } from './bind-countdown';
import { describeBindFailure, describePendingAction, describeWatch } from './describe-bind-request';

/** Summarizes a pending or failed bind request, and opens its status. */
export function BindRequestCard({ device }: DeviceSummaryProps): ReactNode {
  const openStatus = (): void => router.push(`/bind/${device.id}`);
  return (
    <ListCard>
      {device.bindState === 'pending' ? (
        <ListRow
          leading={<IconTile icon={Hourglass} tone="primary" />}
          title={`Adding ${describeWatch(device)}`}
          subtitle={describePendingAction(device)}
          annotation={<BindCountdown device={device} />}
          trailing={null}
          onPress={openStatus}
        />
      ) : (
        <ListRow
          leading={<IconTile icon={CircleAlert} tone="warning" />}
          title={`${describeWatch(device)} wasn't added`}
          subtitle={describeBindFailure(device).title}
          onPress={openStatus}
        />
      )}
    </ListCard>
  );
}
