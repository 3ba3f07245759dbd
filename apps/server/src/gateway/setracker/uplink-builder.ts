import type { Uplink, UplinkOfType } from '@family-safety/contract/watch-protocol';
import type { LocationReport } from '../../features/locations/parse-location-report';
import type { Heartbeat, ReportMessage } from './decode-message';
import type { Report } from './parse-report';

/** For a GPS fix from firmware that reports no accuracy. */
const ASSUMED_ACCURACY_M = 30;

type Status = Pick<Report, 'batteryPct' | 'isWorn'>;

function buildLocationUplinks({ recordedAt, fix, batteryPct }: Report): LocationReport[] {
  if (!fix || recordedAt === undefined) return [];
  const { lat, lng, accuracyM = ASSUMED_ACCURACY_M } = fix;
  const isAccuracyAssumed = fix.accuracyM === undefined;
  return [
    { type: 'location', t: recordedAt, lat, lng, acc: accuracyM, src: 'gps', bat: batteryPct, isAccuracyAssumed },
  ];
}

/** A repeated alarm has the same `recordedAt`, and therefore the same `id`. */
function buildSosUplink(imei: string, { recordedAt, fix }: Report): UplinkOfType<'sos'> {
  const sos = { type: 'sos', id: recordedAt && `${imei}/${recordedAt}`, t: recordedAt } as const;
  return fix ? { ...sos, lat: fix.lat, lng: fix.lng, acc: fix.accuracyM, src: 'gps' } : sos;
}

/** Converts the messages of one connection to uplinks. */
export class UplinkBuilder {
  private knownStatus: Status = {};
  private statusTimeMs = 0;

  constructor(private readonly imei: string) {}

  buildUplinks(message: Heartbeat | ReportMessage, now: Date): Uplink[] {
    if (message.kind === 'heartbeat') return this.buildStatusUplinks({ batteryPct: message.batteryPct }, now);
    if (message.kind === 'backlog') return buildLocationUplinks(message);

    const isSos = message.kind === 'alarm' && message.isSos;
    const uplinks = isSos ? [buildSosUplink(this.imei, message)] : buildLocationUplinks(message);
    // Every report repeats the status, and a `status` uplink costs a transaction, so known values are omitted.
    const isBatteryKnown = uplinks[0]?.type === 'location' || message.batteryPct === this.knownStatus.batteryPct;
    const isStillWorn = message.isWorn && this.knownStatus.isWorn;
    const status = {
      batteryPct: isBatteryKnown ? undefined : message.batteryPct,
      isWorn: isStillWorn ? undefined : message.isWorn,
    };
    return [...uplinks, ...this.buildStatusUplinks(status, now)];
  }

  /** Called after an uplink has failed, so that the next report includes the whole status. */
  resetStatus(): void {
    this.knownStatus = {};
  }

  private buildStatusUplinks({ batteryPct, isWorn }: Status, now: Date): Uplink[] {
    if (batteryPct === undefined && isWorn === undefined) return [];
    this.knownStatus = {
      batteryPct: batteryPct ?? this.knownStatus.batteryPct,
      isWorn: isWorn ?? this.knownStatus.isWorn,
    };
    // A status has to be newer than the previous one, also when both arrive in one TCP segment.
    this.statusTimeMs = Math.max(now.getTime(), this.statusTimeMs + 1);
    return [{ type: 'status', t: new Date(this.statusTimeMs).toISOString(), bat: batteryPct, worn: isWorn }];
  }
}
