import type { Family } from '@family-safety/contract/family';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useRef } from 'react';
import { useShowToast } from '../../design/toast';
import { useAppDispatch } from '../../store/hooks';
import { callClosed } from '../calls/call.slice';
import { familyApi } from './family.api';

/** When the user leaves or is removed, or the family is deleted, says so and erases the family's data from memory. */
export function useMembershipEnd(family: Family | null | undefined): void {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const previousFamilyRef = useRef(family);

  useEffect(() => {
    const previousFamily = previousFamilyRef.current;
    previousFamilyRef.current = family;
    if (!previousFamily || family === undefined || family?.id === previousFamily.id) return;

    dispatch(callClosed());
    dispatch(familyApi.util.resetApiState());
    // Without this entry a null `family` would become unknown, and the family's screens would open again.
    dispatch(familyApi.util.upsertQueryEntries([{ endpointName: 'getFamily', arg: undefined, value: family }]));
    showToast({
      icon: Users,
      tone: 'neutral',
      title: `You're no longer in ${previousFamily.name}`,
      message: 'Its data has been erased from this phone.',
    });
  }, [family, dispatch, showToast]);
}
