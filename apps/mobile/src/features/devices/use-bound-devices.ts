import { useMemo } from 'react';
import { useDeviceSummaries, type DeviceSummaries } from './use-device-summaries';

/** The family's watches, without pending and failed bind requests. */
export function useBoundDevices(): DeviceSummaries {
  const { devices, query } = useDeviceSummaries();
  const boundDevices = useMemo(() => devices?.filter(({ bindState }) => bindState === 'bound'), [devices]);
  return { devices: boundDevices, query };
}
