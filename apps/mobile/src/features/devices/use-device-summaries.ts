import { shallowEqual } from 'react-redux';
import type { QueryStatus } from '../../errors/query-status';
import { useAppSelector } from '../../store/hooks';
import { summarizeDevice, type DeviceSummary } from './device-summary';
import { useListDevicesQuery } from './devices.api';
import { selectDevices } from './devices.selectors';

export interface DeviceSummaries {
  /** Undefined until the list has loaded. */
  devices: DeviceSummary[] | undefined;
  query: QueryStatus & { refetch: () => Promise<unknown> };
}

function areSummariesEqual(first: DeviceSummary[] | undefined, second: DeviceSummary[] | undefined): boolean {
  if (!first || !second) return first === second;
  return first.length === second.length && first.every((summary, index) => shallowEqual(summary, second[index]));
}

/**
 * Loads the family's watches and bind requests. A location report does not render the caller.
 * With `skip`, it sends no request, and still returns the cached list.
 */
export function useDeviceSummaries({ skip = false } = {}): DeviceSummaries {
  const query = useListDevicesQuery(undefined, {
    skip,
    selectFromResult: ({ error, isFetching }) => ({ error, isFetching }),
  });
  const devices = useAppSelector((state) => selectDevices(state)?.map(summarizeDevice), areSummariesEqual);
  return { devices, query };
}
