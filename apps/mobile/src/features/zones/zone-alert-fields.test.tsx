import type { SafeZone } from '@family-safety/contract/zones';
import { screen } from '@testing-library/react-native';
import { buildZone, DEVICE_ID, ZONE_ID } from '../../../test/factories';
import { renderApp } from '../../../test/render-app';
import { fillField, pressButton } from '../../../test/user-actions';

const ZONE_URL = `/devices/${DEVICE_ID}/zones/${ZONE_ID}`;
const UPDATE_ROUTE = `PATCH /v1${ZONE_URL}`;

function openEditor(overrides: Partial<SafeZone> = {}) {
  const zone = buildZone(overrides);
  return renderApp({
    url: ZONE_URL,
    responses: { 'GET /v1/devices/*/zones': { items: [zone] }, [UPDATE_ROUTE]: zone },
  });
}

describe('alerts and schedule', () => {
  test('an alert that is switched off is saved as off', async () => {
    const { server, user } = await openEditor();

    await user.press(screen.getByRole('switch', { name: 'Tell me when Mai leaves' }));
    await pressButton('Save zone');

    expect(server.getRequests(UPDATE_ROUTE)).toMatchObject([{ body: { alertEnter: true, alertExit: false } }]);
  });

  test('an unchecked day is not saved', async () => {
    const { server, user } = await openEditor();

    await user.press(screen.getByRole('checkbox', { name: 'Sunday' }));
    await pressButton('Save zone');

    expect(server.getRequests(UPDATE_ROUTE)).toMatchObject([{ body: { days: [1, 2, 3, 4, 5, 6] } }]);
  });

  test('picked hours are saved', async () => {
    const { server, user } = await openEditor();

    await user.press(screen.getByRole('switch', { name: 'Only during set hours' }));
    await pressButton(/^Start time/);
    await fillField('Start time picker', '06:30');
    await pressButton('Save zone');

    expect(server.getRequests(UPDATE_ROUTE)).toMatchObject([{ body: { startTime: '06:30', endTime: '18:00' } }]);
  });

  test('hours across midnight are explained', async () => {
    await openEditor({ startTime: '21:00', endTime: '06:00' });

    expect(screen.getByText(/ends the next day/)).toBeOnTheScreen();
  });
});

describe('the arrival deadline', () => {
  test('a picked time is saved', async () => {
    const { server, user } = await openEditor();

    await user.press(screen.getByRole('switch', { name: 'Tell me if not there by a set time' }));
    await pressButton(/^Arrival time/);
    await fillField('Arrival time picker', '07:45');
    await pressButton('Save zone');

    expect(server.getRequests(UPDATE_ROUTE)).toMatchObject([{ body: { arrivalDeadline: '07:45' } }]);
  });

  test('a pause is saved with its picked date', async () => {
    const { server, user } = await openEditor({ arrivalDeadline: '07:45' });

    await user.press(screen.getByRole('switch', { name: 'Pause for a holiday' }));
    await fillField('Start again on picker', '2027-01-18');
    await pressButton('Save zone');

    expect(server.getRequests(UPDATE_ROUTE)).toMatchObject([{ body: { arrivalPausedUntil: '2027-01-18' } }]);
  });

  test('a pause that ends today is shown as off', async () => {
    await openEditor({ arrivalDeadline: '07:45', arrivalPausedUntil: '2027-01-12' });

    expect(screen.getByRole('switch', { name: 'Pause for a holiday' })).not.toBeChecked();
  });
});
