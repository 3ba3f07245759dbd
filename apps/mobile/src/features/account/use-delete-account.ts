import type { Succession } from '@family-safety/contract/family';
import { createAsyncThunk } from '@reduxjs/toolkit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useShowToast } from '../../design/toast';
import { sendApiRequest } from '../../store/base-query';
import { useAppDispatch } from '../../store/hooks';
import { signedOut } from '../../store/session.slice';

// Not a mutation: the socket can close before the response arrives, and that sign-out aborts every running mutation.
const requestAccountDeletion = createAsyncThunk('account/delete', async (succession: Succession, thunkApi) => {
  const request = { method: 'DELETE', url: '/v1/me', body: succession };
  const { error } = await sendApiRequest(request, { ...thunkApi, endpoint: 'deleteAccount', type: 'mutation' }, {});
  return error ? thunkApi.rejectWithValue(error) : null;
});

/** Returns a function that deletes the account and signs out. It rejects with an `ApiError`. */
export function useDeleteAccount(): (succession: Succession) => Promise<void> {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  return async (succession) => {
    await dispatch(requestAccountDeletion(succession)).unwrap();
    dispatch(signedOut());
    showToast({ icon: CircleCheck, tone: 'success', title: 'Your account has been deleted' });
  };
}
