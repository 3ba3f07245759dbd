import type { Device } from '@family-safety/contract/devices';
import { MINUTE_MS } from '@family-safety/contract/time';
import { skipToken } from '@reduxjs/toolkit/query';
import { selectIsOffline } from '../../store/connectivity.slice';
import { useAppSelector } from '../../store/hooks';
import { useGetBatteryForecastQuery, type BatteryForecastKey } from './devices.api';

/** Above this level, a forecast is not worth a request or a line on the screen. */
const MAX_FORECAST_BATTERY_PCT = 50;

/** Shorter than the 15 minutes to which the server rounds, so that a forecast does not stay after its time. */
const POLLING_INTERVAL_MS = 5 * MINUTE_MS;

function buildForecastKey({ id, batteryPct, online, isCharging }: Device): BatteryForecastKey | null {
  if (!online || isCharging || batteryPct === null || batteryPct > MAX_FORECAST_BATTERY_PCT) return null;
  return { deviceId: id, batteryPct };
}

/** The time at which the battery of `device` will be empty. Null unless there is a current forecast. */
export function useBatteryEmptyTime(device: Device | null): string | null {
  const isPhoneOffline = useAppSelector(selectIsOffline);
  const key = device && !isPhoneOffline ? buildForecastKey(device) : null;
  // `data` keeps the previous forecast while a new `batteryPct` loads, so the layout does not change at each percent.
  const { data: forecast, isError } = useGetBatteryForecastQuery(key ?? skipToken, {
    pollingInterval: POLLING_INTERVAL_MS,
  });
  return key && !isError && forecast?.deviceId === key.deviceId ? forecast.emptyAt : null;
}
