import { screen } from 'expo-router/testing-library';
import { advanceTime } from '../../../test/advance-time';
import { DEVICE_ID } from '../../../test/factories';
import { getMarkerCoordinates } from '../../../test/fake-map';
import { renderApp } from '../../../test/render-app';
import { fillField, pressButton } from '../../../test/user-actions';
import { SEARCH_DEBOUNCE_MS } from './place-search';

const QUERY = 'thảo & cầm';
const PARK = { name: 'Thảo Cầm Viên', kind: 'park', townName: 'Sài Gòn', lat: 10.787, lng: 106.705 };

function renderZoneEditor({ isAvailable = true } = {}) {
  return renderApp({
    url: `/devices/${DEVICE_ID}/zones/new`,
    responses: {
      'GET /v1/devices/*/places': ({ url }) => ({
        items: url.searchParams.get('query') === QUERY ? [PARK] : [],
        isAvailable,
      }),
    },
  });
}

async function selectPark() {
  await pressButton('Search for a place');
  await fillField('Place or street', ` ${QUERY} `);
  await advanceTime(SEARCH_DEBOUNCE_MS);
  await pressButton('Thảo Cầm Viên, Park · Sài Gòn');
}

test('a selected place centers and names an unnamed zone', async () => {
  await renderZoneEditor();

  await selectPark();

  expect(getMarkerCoordinates('Zone pin')).toEqual({ lat: PARK.lat, lng: PARK.lng });
  expect(screen.getByLabelText('Zone name')).toHaveDisplayValue(PARK.name);
});

test('a selected place keeps a typed name', async () => {
  await renderZoneEditor();
  await fillField('Zone name', 'Zoo');

  await selectPark();

  expect(screen.getByLabelText('Zone name')).toHaveDisplayValue('Zoo');
});

test('the search is hidden when isAvailable is false', async () => {
  await renderZoneEditor({ isAvailable: false });

  expect(screen.queryByRole('button', { name: 'Search for a place' })).not.toBeOnTheScreen();
});
