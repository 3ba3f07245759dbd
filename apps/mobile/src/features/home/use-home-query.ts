import type { Device } from '@family-safety/contract/devices';
import type { Family } from '@family-safety/contract/family';
import type { QueryStatus } from '../../errors/query-status';
import { useListDevicesQuery } from '../devices/devices.api';
import { useGetFamilyQuery } from '../family/family.api';

export interface HomeQuery extends QueryStatus {
  family?: Family | null;
  devices?: Device[];
  refetch: () => Promise<unknown>;
}

/** Combines the family query and the devices query, so that Home has one loading state, one error and one Retry. */
export function useHomeQuery(): HomeQuery {
  const familyQuery = useGetFamilyQuery();
  const devicesQuery = useListDevicesQuery();
  return {
    family: familyQuery.data,
    devices: devicesQuery.data,
    error: devicesQuery.error ?? familyQuery.error,
    isFetching: devicesQuery.isFetching || familyQuery.isFetching,
    refetch: () => Promise.all([devicesQuery.refetch(), familyQuery.refetch()]),
  };
}
