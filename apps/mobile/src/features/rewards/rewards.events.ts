import type { AppEvent } from '@family-safety/contract/app-socket';
import type { AppThunk } from '../../store/store';

export function applyRewardEvent(_event: AppEvent): AppThunk {
  return () => undefined;
}
