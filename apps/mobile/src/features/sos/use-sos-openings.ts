import type { SosAlert } from '@family-safety/contract/sos';
import { SECOND_MS } from '@family-safety/contract/time';
import { createContext, useEffect, useEffectEvent, useState } from 'react';
import { getErrorCode, type ApiErrorCode } from '../../errors/api-error';
import { updateCachedData } from '../../store/cache-writes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/session.slice';
import type { AppThunk } from '../../store/store';
import { sosApi, type SosOpening } from './sos.api';

export const OPENING_RETRY_INTERVAL_MS = 5 * SECOND_MS;

const PERMANENT_ERROR_CODES: ApiErrorCode[] = ['not_found', 'invalid_input'];

interface SosOpenings {
  isOpened: (alert: SosAlert) => boolean;
  /** Opens the press that `alert` shows, unless the user has already opened it. */
  openShownPress: (alert: SosAlert) => void;
  /** For a link, whose alert may not have loaded yet. */
  openPress: (opening: SosOpening) => void;
}

/** The layer holds the openings, because the SOS screen may be closed before the server is reachable. */
export const SosOpeningsContext = createContext<SosOpenings | undefined>(undefined);

/** Resolves with false if the request has to be repeated. */
function sendOpening(opening: SosOpening): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const { data: openedAlert, error } = await dispatch(sosApi.endpoints.openSos.initiate(opening, { track: false }));
    if (!openedAlert) return PERMANENT_ERROR_CODES.includes(getErrorCode(error));

    const { pressCount, openedBy } = openedAlert.payload;
    // The cached alert can be newer than the response, so only the openings of the same press are merged.
    dispatch(
      updateCachedData({ endpoint: sosApi.endpoints.listUnresolvedSos, argument: undefined, tag: 'Sos' }, (alerts) => {
        const payload = alerts.find(({ id }) => id === openedAlert.id)?.payload;
        if (payload?.pressCount === pressCount) payload.openedBy = [...new Set([...payload.openedBy, ...openedBy])];
      }),
    );
    return true;
  };
}

/** An opening takes effect on this phone at once, and is sent until the server has recorded it. */
export function useSosOpenings(): SosOpenings {
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectUserId);
  const [pendingOpenings, setPendingOpenings] = useState<SosOpening[]>([]);

  async function deliverOpening(opening: SosOpening): Promise<void> {
    if (await dispatch(sendOpening(opening))) {
      setPendingOpenings((openings) => openings.filter((pendingOpening) => pendingOpening !== opening));
    }
  }

  const hasPendingOpenings = pendingOpenings.length > 0;
  const retryOpenings = useEffectEvent(() => pendingOpenings.forEach((opening) => void deliverOpening(opening)));
  useEffect(() => {
    if (!hasPendingOpenings) return;
    const timer = setInterval(() => retryOpenings(), OPENING_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasPendingOpenings]);

  function addOpening(opening: SosOpening): void {
    setPendingOpenings((openings) => [...openings, opening]);
    void deliverOpening(opening);
  }

  function isOpened({ id, payload }: SosAlert): boolean {
    const isPending = pendingOpenings.some(
      ({ alertId, pressCount }) => alertId === id && pressCount >= payload.pressCount,
    );
    return isPending || payload.openedBy.some((openerId) => openerId === userId);
  }

  return {
    isOpened,
    openShownPress(alert) {
      if (!isOpened(alert)) addOpening({ alertId: alert.id, pressCount: alert.payload.pressCount });
    },
    openPress: addOpening,
  };
}
