import type { AppEvent } from '@family-safety/contract/app-socket';
import type { SosAlert } from '@family-safety/contract/sos';
import type { AppThunk } from '../../store/store';
import { upsertById } from '../../store/upsert-by-id';
import { alertsApi } from '../alerts/alerts.api';
import { sosApi } from './sos.api';

/** A response in flight can predate the event, and must not overwrite it. */
const UPSERT_OPTIONS = { ignoreEarlierFetches: true };

/** Writes to the cache directly, so that the card appears without a request. */
function cacheSosAlert(alert: SosAlert): AppThunk {
  return (dispatch, getState) => {
    const { data: cachedAlerts = [], isSuccess } = sosApi.endpoints.listUnresolvedSos.select()(getState());
    const unresolvedAlerts = upsertById(cachedAlerts, alert).filter(({ payload }) => payload.resolution === null);
    dispatch(
      alertsApi.util.upsertQueryEntries([{ endpointName: 'getAlert', arg: alert.id, value: alert }], UPSERT_OPTIONS),
    );
    dispatch(
      sosApi.util.upsertQueryEntries(
        [{ endpointName: 'listUnresolvedSos', arg: undefined, value: unresolvedAlerts }],
        UPSERT_OPTIONS,
      ),
    );
    // The last fetch has failed or is in flight, so the list may lack another watch's SOS.
    if (!isSuccess) dispatch(sosApi.util.invalidateTags(['Sos']));
  };
}

export function applySosEvent(event: AppEvent): AppThunk {
  return (dispatch) => {
    if ('alert' in event && event.alert.type === 'sos') dispatch(cacheSosAlert(event.alert));
    if (event.type === 'device_removed') dispatch(sosApi.util.invalidateTags(['Sos']));
  };
}
