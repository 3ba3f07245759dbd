import { readdirSync } from 'node:fs';
import { NotificationSettingsSchema } from '@family-safety/contract/notifications';
import { screen } from 'expo-router/testing-library';
import { assertAccessibleControls } from './accessible-controls';
import { ALERT_ID, buildZoneAlert } from './alert-factory';
import { CALL_ID, GET_ROUTE, INCOMING_CALL } from './call-scenarios';
import { buildCommand } from './command-factory';
import { buildDevice, buildId, buildInstant, buildZone, DEVICE_ID, OTHER_USER_ID, ZONE_ID } from './factories';
import { respondWithError } from './fake-server';
import { buildHealthDay } from './health-factory';
import { buildMessage } from './message-factory';
import { buildPhoto } from './photo-factory';
import { renderApp, ROUTES_DIRECTORY, type RenderAppOptions } from './render-app';
import { queryCard, renderWithSos, SOS } from './sos-scenarios';
import { fillField, pressButton } from './user-actions';
import {
  buildAlarm,
  buildContact,
  buildQuietBlock,
  buildWatchSettings,
  SETTINGS_ROUTE,
} from './watch-settings-factory';

const ITEM_ID = buildId(1);

const PATH_PARAMS: Record<string, string> = {
  alertId: ALERT_ID,
  deviceId: DEVICE_ID,
  itemId: ITEM_ID,
  userId: OTHER_USER_ID,
  zoneId: ZONE_ID,
};

/** A family with one record of each kind. */
const RESPONSES = {
  'GET /v1/alerts': { items: [buildZoneAlert()], nextCursor: null },
  [`GET /v1/alerts/${ALERT_ID}`]: buildZoneAlert(),
  'GET /v1/auth/sessions': {
    items: [
      { id: ITEM_ID, phoneName: 'iPhone', isCurrent: false, createdAt: buildInstant(), lastUsedAt: buildInstant() },
    ],
  },
  'GET /v1/devices': { items: [buildDevice({ pointsBalance: 85 })] },
  'GET /v1/devices/*/commands': { items: [buildCommand()] },
  'GET /v1/devices/*/contacts': { items: [buildContact()] },
  'GET /v1/devices/*/health': { items: [buildHealthDay()] },
  'GET /v1/devices/*/messages': { items: [buildMessage()], nextCursor: null },
  'GET /v1/devices/*/photos': { items: [buildPhoto()], nextCursor: null },
  'GET /v1/devices/*/rewards': { items: [], nextCursor: null },
  'GET /v1/devices/*/rewards/summary': { goal: { name: 'Zoo', points: 100 }, date: '2027-01-12', remainingPoints: 45 },
  'GET /v1/devices/*/zones': { items: [buildZone()] },
  'GET /v1/family/members': { items: [] },
  'GET /v1/me/notification-settings': Object.fromEntries(
    Object.keys(NotificationSettingsSchema.entries).map((name) => [name, true]),
  ),
  'GET /v1/watch-gateways': { items: [{ protocol: 'setracker', host: 'family.example.org', port: 8001 }] },
  'POST /v1/auth/codes': { challengeId: ITEM_ID },
  [GET_ROUTE]: INCOMING_CALL,
  [SETTINGS_ROUTE]: buildWatchSettings({
    contacts: [buildContact({ id: ITEM_ID })],
    alarms: [buildAlarm({ id: ITEM_ID })],
    quietBlocks: [buildQuietBlock({ id: ITEM_ID })],
  }),
};

function openUrl(url: string, { responses, ...options }: RenderAppOptions = {}) {
  return renderApp({ url, responses: { ...RESPONSES, ...responses }, ...options });
}

async function submitImei() {
  await fillField('IMEI', buildDevice().imei.replace(/^\d/, '3'));
  await pressButton('Continue');
}

/** The screens that a member's link does not open. */
const OPEN_STEPS: Record<string, () => Promise<unknown>> = {
  'sign-in/index': () => openUrl('/sign-in', { isSignedIn: false }),
  'sign-in/server': () => openUrl('/sign-in/server', { isSignedIn: false }),
  'sign-in/confirm-server': () => openUrl('/join?server=https://other.example.org&code=K7M2QX', { isSignedIn: false }),
  'sign-in/code': async () => {
    await openUrl('/sign-in', { isSignedIn: false });
    await fillField('E-mail or phone number', 'linh@example.org');
    await pressButton('Send code');
  },
  'family-setup': () => openUrl('/', { responses: { 'GET /v1/family': respondWithError('not_found') } }),
  '(family)/bind/child': async () => {
    await openUrl('/bind/imei');
    await submitImei();
  },
  '(family)/bind/sim': async () => {
    await openUrl('/bind');
    await pressButton(/^SeTracker watch/);
    await pressButton('I understand');
    await submitImei();
  },
};

const REDIRECTING_ROUTES = ['+not-found', 'join', '(family)/calls/[callId]', '(family)/sos/[alertId]'];

const SCREEN_ROUTES = readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
  .map((filePath) => filePath.replace('.tsx', ''))
  .filter((route) => !REDIRECTING_ROUTES.includes(route));

test.each(SCREEN_ROUTES)('%s loads, and each of its controls has a role and a label', async (route) => {
  const segments = route.split('/').filter((segment) => segment !== 'index');
  const url = `/${segments.join('/')}`.replace(/\[(\w+)\]/g, (_match, name) => PATH_PARAMS[name]);

  await (OPEN_STEPS[route]?.() ?? openUrl(url));

  expect(screen).toHaveSegments(segments);
  expect(screen.queryAllByRole('progressbar', { name: /^Loading/ })).toHaveLength(0);
  expect(screen.queryAllByText(/^We couldn't/)).toHaveLength(0);
  expect(assertAccessibleControls).not.toThrow();
});

test('each control of a ringing call has a role and a label', async () => {
  await openUrl(`/calls/${CALL_ID}`);

  expect(screen.getByRole('button', { name: 'Decline' })).toBeOnTheScreen();
  expect(assertAccessibleControls).not.toThrow();
});

test('each control of an SOS has a role and a label', async () => {
  await renderWithSos([SOS], { url: `/sos/${SOS.id}` });

  expect(queryCard()).toBeOnTheScreen();
  expect(assertAccessibleControls).not.toThrow();
});

test('an unknown link opens Home', async () => {
  await openUrl('/unknown');

  expect(screen).toHavePathname('/');
});
