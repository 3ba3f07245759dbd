import type { PointsEvent, RewardGoal } from '@family-safety/contract/rewards';
import type { StoreApi } from 'zustand/vanilla';
import type { WatchCore } from '../watch-core';

interface PointsState {
  balance: number;
  goal: RewardGoal | null;
  /** Null until the first `points` event. */
  earnedTotal: number | null;
  latestReward: PointsEvent['latestReward'];
  /** The points earned since the child last dismissed a celebration. */
  unseenPoints: number;
}

export interface Points {
  store: StoreApi<PointsState>;
  dismissCelebration(): void;
}

export function attachPoints(core: WatchCore): Points {
  const store = core.featureStores.createFamilyStore<PointsState>('points', {
    balance: 0,
    goal: null,
    earnedTotal: null,
    latestReward: null,
    unseenPoints: 0,
  });

  core.onEvent('points', ({ balance, goal, earnedTotal, latestReward }) => {
    const previousState = store.getState();
    // A replacement watch celebrates the balance, not the points that were redeemed before it was bound.
    const newPoints = previousState.earnedTotal === null ? balance : earnedTotal - previousState.earnedTotal;
    store.setState({ balance, goal, earnedTotal, latestReward, unseenPoints: previousState.unseenPoints + newPoints });
  });

  return { store, dismissCelebration: () => store.setState({ unseenPoints: 0 }) };
}
