import type { Family } from '@family-safety/contract/family';
import type { QueryStatus } from '../../errors/query-status';
import type { DeviceSummary } from '../devices/device-summary';
import { useDeviceSummaries } from '../devices/use-device-summaries';
import { useGetFamilyQuery } from '../family/family.api';

export interface HomeQuery extends QueryStatus {
  family?: Family | null;
  devices?: DeviceSummary[];
  refetch: () => Promise<unknown>;
}

/** Combines the family query and the devices query, so that Home has one loading state, one error and one Retry. */
export function useHomeQuery(): HomeQuery {
  const familyQuery = useGetFamilyQuery();
  const { devices, query: devicesQuery } = useDeviceSummaries();
  return {
    family: familyQuery.data,
    devices,
    error: devicesQuery.error ?? familyQuery.error,
    isFetching: devicesQuery.isFetching || familyQuery.isFetching,
    refetch: () => Promise.all([devicesQuery.refetch(), familyQuery.refetch()]),
  };
}
