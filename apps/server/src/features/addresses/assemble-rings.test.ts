import { expect, test } from 'vitest';
import { assembleRings } from './assemble-rings';

const CLOSED_WAY = [7, 8, 9, 7];
const OPEN_WAY = [1, 2, 3];

test('each closed way is a ring', () => {
  expect(assembleRings([CLOSED_WAY, [4, 5, 6, 4]])).toEqual([CLOSED_WAY, [4, 5, 6, 4]]);
});

test.for([{ closingWay: [3, 4, 1] }, { closingWay: [1, 4, 3] }])(
  'the way $closingWay closes the ring of an open way',
  ({ closingWay }) => {
    expect(assembleRings([OPEN_WAY, closingWay])).toEqual([[1, 2, 3, 4, 1]]);
  },
);

test('a ring that does not close is omitted', () => {
  expect(assembleRings([OPEN_WAY, CLOSED_WAY])).toEqual([CLOSED_WAY]);
});
