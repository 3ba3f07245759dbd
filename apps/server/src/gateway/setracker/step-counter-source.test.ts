import { expect, test } from 'vitest';
import { StepCounterSource } from './step-counter-source';

test.for([
  { kind: 'position', stepCounter: 5120, expectedCounter: 5120 },
  { kind: 'position', stepCounter: 0, expectedCounter: undefined },
  { kind: 'backlog', stepCounter: 5120, expectedCounter: undefined },
] as const)(
  'after a $kind with $stepCounter steps, a bare heartbeat records $expectedCounter',
  ({ expectedCounter, ...report }) => {
    const source = new StepCounterSource();

    source.addReport(report);

    expect(source.selectCounter({ kind: 'heartbeat' })).toBe(expectedCounter);
  },
);

test('the counter of a report is ignored once a heartbeat has had one', () => {
  const source = new StepCounterSource();
  source.selectCounter({ kind: 'heartbeat', stepCounter: 40 });

  source.addReport({ kind: 'position', stepCounter: 1000 });

  expect(source.selectCounter({ kind: 'heartbeat' })).toBeUndefined();
});
