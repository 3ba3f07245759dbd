import type { QueryStatus } from '../../errors/query-status';
import { useAppSelector } from '../../store/hooks';
import type { DeviceSummary } from './device-summary';
import { useListDevicesQuery } from './devices.api';
import { selectDeviceSummaries } from './devices.selectors';

export interface DeviceSummaries {
  /** Undefined until the list has loaded. */
  devices: DeviceSummary[] | undefined;
  query: QueryStatus & { refetch: () => Promise<unknown> };
}

/** Loads the family's watches and bind requests. A location report does not render the caller. */
export function useDeviceSummaries({ skip = false } = {}): DeviceSummaries {
  const query = useListDevicesQuery(undefined, {
    skip,
    selectFromResult: ({ error, isFetching }) => ({ error, isFetching }),
  });
  return { devices: useAppSelector(selectDeviceSummaries), query };
}
