import { familyApi } from '../features/family/family.api';
import { selectIsSessionRestored, selectToken } from './session.slice';
import type { RootState } from './store';

const selectFamilyResult = familyApi.endpoints.getFamily.select();

/** True once the user is known to be signed out, or to have no family. */
export function selectHasAccessEnded(state: RootState): boolean {
  return selectIsSessionRestored(state) && (selectToken(state) === null || selectFamilyResult(state).data === null);
}

/** A listener predicate. It also matches a direct change of family, which the user can make on another phone. */
export function isAccessEnding(_action: unknown, state: RootState, previousState: RootState): boolean {
  const family = selectFamilyResult(state).data;
  const previousFamily = selectFamilyResult(previousState).data;
  if (family && previousFamily && family.id !== previousFamily.id) return true;
  return selectHasAccessEnded(state) && !selectHasAccessEnded(previousState);
}
