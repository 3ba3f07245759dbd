import type { Device } from '@family-safety/contract/devices';
import { screen } from 'expo-router/testing-library';
import { buildDevice, buildId, DEVICE_ID } from '../../../test/factories';
import { buildHealthDay } from '../../../test/health-factory';
import { renderApp } from '../../../test/render-app';
import { buildSosAlert } from '../../../test/sos-factory';
import { pressButton } from '../../../test/user-actions';
import { buildAlarm, buildContact, buildWatchSettings, SETTINGS_ROUTE } from '../../../test/watch-settings-factory';

const SIM_NUMBER = '+84901234567';
const DEVICE_URL = `/devices/${DEVICE_ID}`;

function renderWithSetracker(url: string, responses = {}, overrides: Partial<Device> = {}) {
  const device = buildDevice({ protocol: 'setracker', simNumber: SIM_NUMBER, ...overrides });
  return renderApp({
    url,
    responses: { 'GET /v1/devices': { items: [device] }, [SETTINGS_ROUTE]: buildWatchSettings(), ...responses },
  });
}

test.each([
  { url: '/', label: 'Call', responses: {} },
  { url: '/chat', label: 'Voice call', responses: {} },
  { url: '/alerts', label: 'Call Mai', responses: { 'GET /v1/sos/unresolved': { items: [buildSosAlert()] } } },
])('"$label" dials the SIM number of a watch without in-app calls', async ({ url, label, responses }) => {
  const { services, server } = await renderWithSetracker(url, responses);

  await pressButton(label);

  expect(services.externalApps.dialNumber).toHaveBeenCalledWith(SIM_NUMBER);
  expect(server.getRequests('POST /v1/devices/*/calls')).toEqual([]);
});

test('Call asks for the SIM number if it is unknown', async () => {
  await renderWithSetracker('/', {}, { simNumber: null });

  await pressButton('Call');

  expect(screen.getByText("We need the watch's SIM number")).toBeOnTheScreen();
});

test('the chat has no video call, and says why', async () => {
  await renderWithSetracker('/chat');

  expect(screen.queryByRole('button', { name: 'Video call' })).toBeNull();
  expect(screen.getByText('This watch has no video calls or read receipts.')).toBeOnTheScreen();
});

test('an empty chat warns that the watch may reject the call of a user who is not a contact', async () => {
  await renderWithSetracker('/chat', {
    [SETTINGS_ROUTE]: buildWatchSettings({ contacts: [buildContact({ name: 'Hoa' })] }),
  });

  expect(screen.getByText('The watch may only take calls from Hoa.')).toBeOnTheScreen();
});

test('Health has no sleep card, and says why', async () => {
  await renderWithSetracker(`${DEVICE_URL}/health`, { 'GET /v1/devices/*/health': { items: [buildHealthDay()] } });

  expect(screen.getByText(/doesn't measure sleep or exercise/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Sleep/)).toBeNull();
});

test("an alarm beyond the watch's limit is marked", async () => {
  const alarms = [1, 2, 3, 4].map((serialNumber) => buildAlarm({ id: buildId(serialNumber) }));

  await renderWithSetracker(`${DEVICE_URL}/alarms`, { [SETTINGS_ROUTE]: buildWatchSettings({ alarms }) });

  expect(screen.getByText('This watch can have up to 3 alarms. Remove 1, so that they all fit.')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Not on the watch/)).toHaveLength(1);
});

test("the quiet time editor says that the family's calls are blocked", async () => {
  await renderWithSetracker(`${DEVICE_URL}/quiet-hours/new`);

  expect(screen.getByText(/blocks all calls, your family's too/)).toBeOnTheScreen();
});

test.each([
  { protocol: 'setracker', expectedCount: 1 },
  { protocol: 'json', expectedCount: 0 },
] as const)(
  "the child's page has $expectedCount encryption warnings for $protocol",
  async ({ protocol, expectedCount }) => {
    await renderWithSetracker(DEVICE_URL, {}, { protocol });

    expect(screen.queryAllByText("This watch's connection is not encrypted")).toHaveLength(expectedCount);
  },
);
