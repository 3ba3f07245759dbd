import { calculateDestination } from '@family-safety/contract/geometry';
import type { Place } from '@family-safety/contract/places';
import { addMilliseconds, MINUTE_MS } from '@family-safety/contract/time';
import { describe, expect } from 'vitest';
import { buildPosition, TOWN_CENTER } from '../../../test/factories';
import { createZone, getDevice, type FamilyWithWatch } from '../../../test/scenarios';
import { test } from '../../../test/server-test';
import { NEARBY_PLACE_COUNT } from './addresses.queries';
import type { MapFeature } from './map-feature';
import { replaceMapData } from './map-import.service';

const PARK_CENTER = buildPosition(3000);
const MAIN_STREET: MapFeature = {
  name: 'Phó Đức Chính',
  kind: 'street',
  vertices: [buildPosition(-1000), buildPosition(1000)],
};
const SIDE_STREET: MapFeature = {
  name: 'Fern Street',
  kind: 'street',
  vertices: [60, 300].map((distanceM) => calculateDestination(TOWN_CENTER, distanceM, 90)),
};
const PARK: MapFeature = {
  name: 'Lotus Park',
  kind: 'park',
  vertices: [0, 90, 180, 270].map((bearing) => calculateDestination(PARK_CENTER, 400, bearing)),
};

test.beforeEach(({ server }) => replaceMapData(server.database, [MAIN_STREET, SIDE_STREET, PARK]));

async function getAddress(family: FamilyWithWatch, report: object) {
  await family.watch.reportLocation(report);
  return (await getDevice(family)).lastLocation?.address;
}

/** "Street 0" is at the town center, and each following one is a meter further from it. */
function buildStreets(streetCount: number): MapFeature[] {
  return Array.from({ length: streetCount }, (_, index) => ({
    name: `Street ${index}`,
    kind: 'street',
    vertices: [buildPosition(index)],
  }));
}

function buildParks(names: string[]): MapFeature[] {
  return names.map((name) => ({ ...PARK, name }));
}

function searchPlaces({ admin, devicePath }: FamilyWithWatch, query: string) {
  return admin.list<Place>(`${devicePath}/places?${new URLSearchParams({ query })}`);
}

test("a position is named by the nearest street, although another street's vertex is nearer", async ({ family }) => {
  expect(await getAddress(family, TOWN_CENTER)).toBe('Phó Đức Chính, Lotus Town');
});

test('a position inside a place is named by that place', async ({ family }) => {
  expect(await getAddress(family, calculateDestination(PARK_CENTER, 200, 10))).toBe('Lotus Park, Lotus Town');
});

describe.for([
  { order: 'ascending', names: ['Ash', 'Birch'] },
  { order: 'descending', names: ['Birch', 'Ash'] },
])('with rows in $order order of name', ({ names }) => {
  test('a junction is named by the first street name', async ({ server, family }) => {
    const streets = names.map((name, index) => ({
      ...MAIN_STREET,
      name,
      vertices: [TOWN_CENTER, calculateDestination(TOWN_CENTER, 100, index * 90)],
    }));
    await replaceMapData(server.database, streets);

    expect(await getAddress(family, TOWN_CENTER)).toBe('Ash, Lotus Town');
  });

  test('a position in places of equal size is named by the first name', async ({ server, family }) => {
    await replaceMapData(server.database, buildParks(names));

    expect(await getAddress(family, PARK_CENTER)).toBe('Ash, Lotus Town');
  });

  test('a search lists equally near places by name', async ({ server, family }) => {
    await replaceMapData(server.database, buildParks(names.map((name) => `${name} Park`)));
    await family.watch.reportLocation(TOWN_CENTER);

    expect(await searchPlaces(family, 'park')).toMatchObject([{ name: 'Ash Park' }, { name: 'Birch Park' }]);
  });
});

test('a position in 201 places is named by the smallest', async ({ server, family }) => {
  const parks = buildParks(Array(100).fill('Large Park'));
  await replaceMapData(server.database, [...parks, { ...PARK, name: 'Pond', vertices: [PARK_CENTER] }, ...parks]);

  expect(await getAddress(family, PARK_CENTER)).toBe('Pond, Lotus Town');
});

test('a position far from every street is named by its town', async ({ family }) => {
  expect(await getAddress(family, buildPosition(1200))).toBe('Near Lotus Town');
});

test('a coarse position gets no street name', async ({ family }) => {
  expect(await getAddress(family, { ...TOWN_CENTER, acc: 600, src: 'cell' })).toBe('Near Lotus Town');
});

test('a new import replaces the previous one', async ({ server, family }) => {
  await replaceMapData(server.database, [SIDE_STREET]);

  expect(await getAddress(family, TOWN_CENTER)).toBe('Fern Street, Lotus Town');
});

test('an import that fails midway leaves the previous one in place', async ({ server, family }) => {
  await Promise.allSettled([replaceMapData(server.database, [{ ...SIDE_STREET, vertices: [] }])]);

  expect(await getAddress(family, TOWN_CENTER)).toBe('Phó Đức Chính, Lotus Town');
});

test.for(['pho duc', 'ĐỨC ch', "chinh & ('"])('the search %j finds the street', async (query, { family }) => {
  expect(await searchPlaces(family, query)).toMatchObject([
    { name: 'Phó Đức Chính', kind: 'street', townName: 'Lotus Town' },
  ]);
});

test('a search lists a street once, by the section nearest to the watch', async ({ server, family }) => {
  const nearSection = { ...MAIN_STREET, vertices: [buildPosition(1000), buildPosition(3000)] };
  await replaceMapData(server.database, [MAIN_STREET, nearSection]);
  await family.watch.reportLocation(PARK_CENTER);

  expect(await searchPlaces(family, 'pho')).toMatchObject([{ lat: expect.closeTo(buildPosition(2000).lat, 5) }]);
});

test('a search with many matches lists the 20 nearest, in order of distance', async ({ server, family }) => {
  const streets = buildStreets(30);
  await replaceMapData(server.database, streets.toReversed());
  await family.watch.reportLocation(TOWN_CENTER);

  expect(await searchPlaces(family, 's')).toMatchObject(streets.slice(0, 20).map(({ name }) => ({ name })));
});

test('a search finds a match beyond the nearby places', async ({ server, family }) => {
  await replaceMapData(server.database, [...buildStreets(NEARBY_PLACE_COUNT), PARK]);
  await family.watch.reportLocation(TOWN_CENTER);

  expect(await searchPlaces(family, 'lotus')).toMatchObject([{ name: 'Lotus Park' }]);
});

test('a search considers every place that is as near as the last nearby one', async ({ server, family }) => {
  const streets = buildStreets(NEARBY_PLACE_COUNT + 100).map((street) => ({ ...street, vertices: [PARK_CENTER] }));
  await family.watch.reportLocation(TOWN_CENTER);
  await replaceMapData(server.database, streets);
  const expectedPlaces = await searchPlaces(family, 's');

  await replaceMapData(server.database, streets.toReversed());

  expect(await searchPlaces(family, 's')).toEqual(expectedPlaces);
});

test('a search without a location does not depend on the order of rows', async ({ server, family }) => {
  const streets = buildStreets(NEARBY_PLACE_COUNT + 100);
  await replaceMapData(server.database, streets);
  const expectedPlaces = await searchPlaces(family, 's');

  await replaceMapData(server.database, streets.toReversed());

  expect(await searchPlaces(family, 's')).toEqual(expectedPlaces);
});

test('a search says when no map data has been imported', async ({ server, family }) => {
  await replaceMapData(server.database, []);

  expect(await family.admin.get(`${family.devicePath}/places`)).toEqual({ items: [], isAvailable: false });
});

test("the timeline's stays carry their zone and their address", async ({ server, family }) => {
  await createZone(family, { name: 'School' });
  const distancesM = [...Array(10).fill(0), 1000, 2000, ...Array(10).fill(3000)];
  const reports = distancesM.map((distanceM, index) => ({
    ...buildPosition(distanceM),
    t: addMilliseconds(server.clock.now(), (index - 60) * MINUTE_MS).toISOString(),
  }));
  await Promise.all(reports.map((report) => family.watch.reportLocation(report)));

  expect(await family.admin.list(`${family.devicePath}/timeline?date=2027-01-12`)).toMatchObject([
    { kind: 'stay', zone: { name: 'School' }, placeName: 'Phó Đức Chính' },
    { kind: 'trip', distanceM: 3000 },
    { kind: 'stay', zone: null, placeName: 'Lotus Park' },
  ]);
});
