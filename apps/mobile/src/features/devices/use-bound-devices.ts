import type { Device } from '@family-safety/contract/devices';
import { useMemo } from 'react';
import type { QueryStatus } from '../../errors/query-status';
import { useListDevicesQuery } from './devices.api';

interface BoundDevices {
  /** Undefined until the list has loaded. */
  devices: Device[] | undefined;
  query: QueryStatus;
}

/** The family's watches, without pending and failed bind requests. */
export function useBoundDevices(): BoundDevices {
  const query = useListDevicesQuery();
  const devices = useMemo(() => query.data?.filter(({ bindState }) => bindState === 'bound'), [query.data]);
  return { devices, query };
}
