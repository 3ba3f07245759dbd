import { buildGap, buildLocalInstant, buildStay, buildTrip } from '../../../test/timeline-factory';
import { findReplayPosition, listReplayTimesMs } from './replay';

function getTimeMs(timeOfDay) {
  return Date.parse(buildLocalInstant(timeOfDay));
}

test('a short trip gets more steps than a long stay', () => {
  const timesMs = listReplayTimesMs([buildStay('00:00', '07:20'), buildTrip('07:20', '07:32')]);

  const tripStepCount = timesMs.filter((timeMs) => timeMs > getTimeMs('07:20')).length;

  expect(tripStepCount).toBeGreaterThan(timesMs.length / 2);
});

test('a stay of one report has one step', () => {
  expect(listReplayTimesMs([buildStay('07:20', '07:20')])).toEqual([getTimeMs('07:20')]);
});

test("a trip's position advances along its path by distance", () => {
  const path = [0, 0.01, 0.04].map((lng) => ({ lat: 0, lng }));

  const position = findReplayPosition(buildTrip('10:00', '10:10', { path }), getTimeMs('10:05'));

  expect(position.lng).toBeCloseTo(0.02, 6);
});

test("a gap's position is the last known one", () => {
  const gap = buildGap('16:05', '16:26');

  expect(findReplayPosition(gap, getTimeMs('16:25'))).toEqual(gap.from);
});
