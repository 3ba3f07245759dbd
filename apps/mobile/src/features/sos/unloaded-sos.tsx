import type { Device } from '@family-safety/contract/devices';
import type { ReactNode } from 'react';
import { StackHeader } from '../../design/headers';
import { ScrollScreen } from '../../design/screen';
import type { QueryStatus } from '../../errors/query-status';
import { MissingAlert } from '../alerts/missing-alert';
import { SosCallButton } from './sos-call-button';
import { SOS_BUTTON_COLORS } from './sos-colors';

interface UnloadedSosProps {
  alertQuery: QueryStatus;
  /** The watch that the tapped notification names. */
  device: Device | undefined;
}

/** A push can reach a phone that cannot reach the server, so the call does not wait for `alertQuery`. */
export function UnloadedSos({ alertQuery, device }: UnloadedSosProps): ReactNode {
  return (
    <ScrollScreen
      header={<StackHeader title={device ? `SOS from ${device.childName}` : 'SOS'} />}
      footer={device && <SosCallButton device={device} colors={SOS_BUTTON_COLORS.onScreen} />}
    >
      <MissingAlert query={alertQuery} />
    </ScrollScreen>
  );
}
