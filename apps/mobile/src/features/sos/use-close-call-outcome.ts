import type { SosAlert } from '@family-safety/contract/sos';
import { useEffect, useEffectEvent } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { callClosed, selectIsCallInProgress } from '../calls/call.slice';

/** At each new press, closes the screen of a call that has ended, such as "Call failed". It would cover the card. */
export function useCloseCallOutcome(unopenedAlert: SosAlert | undefined): void {
  const dispatch = useAppDispatch();
  const isCallInProgress = useAppSelector(selectIsCallInProgress);
  const alertId = unopenedAlert?.id;
  const pressCount = unopenedAlert?.payload.pressCount;
  const closeCallOutcome = useEffectEvent(() => {
    if (!isCallInProgress) dispatch(callClosed());
  });

  useEffect(() => {
    if (alertId !== undefined) closeCallOutcome();
  }, [alertId, pressCount]);
}
