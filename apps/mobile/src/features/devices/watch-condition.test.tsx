import type { Device } from '@family-safety/contract/devices';
import { MINUTE_MS } from '@family-safety/contract/time';
import { screen } from '@testing-library/react-native';
import { buildDevice, buildInstant, OTHER_USER_ID, USER_ID } from '../../../test/factories';
import { withholdResponse } from '../../../test/fake-server';
import { renderApp } from '../../../test/render-app';

const FORECAST_ROUTE = 'GET /v1/devices/*/battery-forecast';
const FORECAST_TEXT = 'Battery should last until about 13:00';

function renderHome(overrides: Partial<Device>) {
  return renderApp({
    responses: {
      'GET /v1/devices': { items: [buildDevice(overrides)] },
      [FORECAST_ROUTE]: { emptyAt: '2027-01-12T06:00:00Z' },
    },
  });
}

describe('the battery forecast', () => {
  test('stays visible while the forecast for a new level loads', async () => {
    const { server } = await renderHome({ batteryPct: 14 });
    await screen.findByText(FORECAST_TEXT);
    server.setResponse(FORECAST_ROUTE, withholdResponse);

    await server.emitEvent({ type: 'device_updated', device: buildDevice({ batteryPct: 13 }) });

    expect(screen.getByText(FORECAST_TEXT)).toBeOnTheScreen();
  });

  test('disappears when the watch starts charging', async () => {
    const { server } = await renderHome({ batteryPct: 14 });
    await screen.findByText(FORECAST_TEXT);

    await server.emitEvent({ type: 'device_updated', device: buildDevice({ batteryPct: 14, isCharging: true }) });

    expect(screen.queryByText(FORECAST_TEXT)).toBeNull();
  });

  test('is not requested above 50%', async () => {
    const { server } = await renderHome({ batteryPct: 51 });

    expect(server.getRequests(FORECAST_ROUTE)).toEqual([]);
  });
});

test.each([
  { online: true, expectedLabel: 'Battery 62%, charging' },
  { online: false, expectedLabel: 'Battery 62%' },
])('with online=$online, a charging battery reads "$expectedLabel"', async ({ online, expectedLabel }) => {
  await renderHome({ online, isCharging: true });

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test.each([
  { online: true, expectedText: 'Not on the wrist since 10:12' },
  { online: false, expectedText: 'Taken off the wrist at 10:12' },
])('with online=$online, a removed watch reads "$expectedText"', async ({ online, expectedText }) => {
  await renderHome({ online, removedAt: buildInstant(-12 * MINUTE_MS) });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  { userId: OTHER_USER_ID, expectedText: 'Powered off by Grandma at 10:24' },
  { userId: USER_ID, expectedText: 'Powered off by you at 10:24' },
  { userId: null, expectedText: 'Powered off by a former member at 10:24' },
])('a watch that is powered off reads "$expectedText"', async ({ userId, expectedText }) => {
  await renderHome({ online: false, poweredOff: { at: buildInstant(), userId } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
