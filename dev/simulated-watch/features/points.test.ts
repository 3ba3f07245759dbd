import { expect, test } from 'vitest';
import { connectTestWatch } from '../test/test-watch';

function buildPointsEvent(totals: { balance: number; earnedTotal: number }) {
  return { type: 'points', ...totals, goal: null, latestReward: null };
}

test('a repeated points event is not celebrated again', () => {
  const { watch, emitFrame } = connectTestWatch();
  emitFrame(buildPointsEvent({ balance: 5, earnedTotal: 5 }));
  watch.points.dismissCelebration();

  emitFrame(buildPointsEvent({ balance: 5, earnedTotal: 5 }));

  expect(watch.points.store.getState().unseenPoints).toBe(0);
});

test('new points are celebrated also when a redemption has lowered the balance', () => {
  const { watch, emitFrame } = connectTestWatch();
  emitFrame(buildPointsEvent({ balance: 20, earnedTotal: 20 }));
  watch.points.dismissCelebration();

  emitFrame(buildPointsEvent({ balance: 8, earnedTotal: 28 }));

  expect(watch.points.store.getState().unseenPoints).toBe(8);
});

test('a replacement watch does not celebrate points that were already redeemed', () => {
  const { watch, emitFrame } = connectTestWatch();

  emitFrame(buildPointsEvent({ balance: 0, earnedTotal: 500 }));

  expect(watch.points.store.getState().unseenPoints).toBe(0);
});
