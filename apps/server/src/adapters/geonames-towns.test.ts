import { expect, test } from 'vitest';
import { createTownIndex } from '../features/addresses/town-index';
import { loadGeoNamesTowns } from './geonames-towns';

const townIndex = await createTownIndex(loadGeoNamesTowns());

test('a position in a town is named by that town and its region', () => {
  expect(townIndex.findAddress({ lat: 48.5216, lng: 9.0576 })).toEqual({
    address: expect.stringMatching(/^Near Tübingen, Baden/),
    placeName: 'Tübingen',
  });
});

test('a position on the open sea has no address', () => {
  expect(townIndex.findAddress({ lat: 0, lng: -140 })).toEqual({ address: null, placeName: null });
});
