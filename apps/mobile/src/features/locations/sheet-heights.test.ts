import { calculateSheetHeights } from './sheet-heights';

const MEASUREMENTS = {
  summaryHeight: 76,
  contentHeight: 176,
  maxDefaultHeight: 400,
  isHeightFixed: false,
  availableHeight: 600,
};

test.each([
  ['content that fits has no full height', {}, { defaultHeight: 200, fullHeight: null }],
  ['a fixed height ignores short content', { isHeightFixed: true }, { defaultHeight: 400, fullHeight: null }],
  ['longer content gets a full height that shows it', { contentHeight: 476 }, { defaultHeight: 400, fullHeight: 500 }],
  ['the full height ends at availableHeight', { contentHeight: 2000 }, { fullHeight: 600 }],
  ['a long summary still collapses', { summaryHeight: 500, contentHeight: 900 }, { collapsedHeight: 300 }],
])('%s', (_rule, overrides, expectedHeights) => {
  expect(calculateSheetHeights({ ...MEASUREMENTS, ...overrides })).toMatchObject(expectedHeights);
});
