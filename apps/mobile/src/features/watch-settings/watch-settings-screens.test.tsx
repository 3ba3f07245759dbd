import { MINUTE_MS } from '@family-safety/contract/time';
import type { WatchSettings } from '@family-safety/contract/watch-settings';
import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/advance-time';
import { buildDevice, buildFamily, DEVICE_ID } from '../../../test/factories';
import { respondWithError, withholdResponse } from '../../../test/fake-server';
import { LOCALE_SETTINGS } from '../../../test/fake-services';
import { renderApp, type RenderAppOptions } from '../../../test/render-app';
import { fillField, pressButton } from '../../../test/user-actions';
import { buildAlarm, buildQuietBlock, buildWatchSettings, SETTINGS_ROUTE } from '../../../test/watch-settings-factory';

const CHILD_URL = `/devices/${DEVICE_ID}`;
const ALARMS_URL = `${CHILD_URL}/alarms`;
const UPDATE_ALARM_ROUTE = `PATCH /v1${ALARMS_URL}/${buildAlarm().id}`;
const CREATE_BLOCK_ROUTE = `POST /v1${CHILD_URL}/quiet-blocks`;
const RESEND_ROUTE = `POST /v1${CHILD_URL}/settings/sync`;
const UPDATE_DEVICE_ROUTE = `PATCH /v1${CHILD_URL}`;

/** On this phone, `NOW` is Monday 19:24. On the watch it is Tuesday 10:24. */
const LOS_ANGELES_SETTINGS = { ...LOCALE_SETTINGS, timeZone: 'America/Los_Angeles' };
const LOS_ANGELES_SERVICES = { getLocaleSettings: () => LOS_ANGELES_SETTINGS };

function openScreen(url: string, settings: Partial<WatchSettings>, { responses, services }: RenderAppOptions = {}) {
  return renderApp({ url, services, responses: { [SETTINGS_ROUTE]: buildWatchSettings(settings), ...responses } });
}

async function pickTime(label: string, timeOfDay: string) {
  await pressButton(new RegExp(`^${label},`));
  await fillField(`${label} picker`, timeOfDay);
}

describe('the sync state', () => {
  test("follows the watch's acknowledgement", async () => {
    const { server } = await openScreen(ALARMS_URL, { alarms: [buildAlarm()], syncState: 'pending' });
    server.setResponse(SETTINGS_ROUTE, buildWatchSettings({ alarms: [buildAlarm()], syncState: 'synced' }));

    await server.emitEvent({ type: 'settings_updated', deviceId: DEVICE_ID });

    expect(screen.getByText('All settings are on the watch')).toBeOnTheScreen();
  });

  test('lets an admin resend a refused document', async () => {
    const { server } = await openScreen(ALARMS_URL, { syncState: 'refused' }, { responses: { [RESEND_ROUTE]: null } });

    await pressButton('Try again');

    expect(server.getRequests(RESEND_ROUTE)).toHaveLength(1);
  });
});

describe('alarms', () => {
  const getSwitch = () => screen.getByRole('switch', { name: 'Alarm at 17:30' });
  const openAlarms = (options: RenderAppOptions) => openScreen(ALARMS_URL, { alarms: [buildAlarm()] }, options);

  test('a switch moves before the server has answered', async () => {
    const { server, user } = await openAlarms({ responses: { [UPDATE_ALARM_ROUTE]: withholdResponse } });

    await user.press(getSwitch());
    await advanceTime();

    expect(getSwitch()).not.toBeChecked();
    expect(server.getRequests(UPDATE_ALARM_ROUTE).map(({ body }) => body)).toEqual([{ enabled: false }]);
  });

  test('a switch rolls back with a message when the request fails', async () => {
    const { user } = await openAlarms({ responses: { [UPDATE_ALARM_ROUTE]: respondWithError('internal_error') } });

    await user.press(getSwitch());
    await advanceTime();

    expect(getSwitch()).toBeChecked();
    expect(screen.getByText("We couldn't switch that off")).toBeOnTheScreen();
  });

  test("an admin in another time zone edits the child's wall-clock time", async () => {
    const { server } = await openAlarms({
      responses: { [UPDATE_ALARM_ROUTE]: buildAlarm() },
      services: LOS_ANGELES_SERVICES,
    });
    await pressButton('17:30, Piano · Tue, Thu');

    await pickTime('Alarm time', '06:30');
    await pressButton('Save alarm');

    expect(server.getRequests(UPDATE_ALARM_ROUTE)).toMatchObject([{ body: { time: '06:30', days: [2, 4] } }]);
    expect(screen.getByText("Times are Mai's local time, now 10:24")).toBeOnTheScreen();
  });

  test('the editor says when the edited alarm rings next', async () => {
    await openScreen(`${ALARMS_URL}/${buildAlarm().id}`, { alarms: [buildAlarm()] });

    await pickTime('Alarm time', '10:00');

    expect(screen.getByText('Next rings at 10:00 on Thursday')).toBeOnTheScreen();
  });

  test('an alarm without a day is refused', async () => {
    const { user } = await openScreen(`${ALARMS_URL}/${buildAlarm().id}`, { alarms: [buildAlarm({ days: [2] })] });

    await user.press(screen.getByRole('checkbox', { name: 'Tuesday' }));
    await pressButton('Save alarm');

    expect(screen.getByText('Choose at least one day')).toBeOnTheScreen();
  });

  test('a member sees whether an alarm is on, without any control', async () => {
    await openAlarms({ responses: { 'GET /v1/family': buildFamily({ role: 'member' }) } });

    expect(screen.getByText('On')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Piano|Add/ })).not.toBeOnTheScreen();
  });
});

describe('quiet hours', () => {
  test('a block can cross midnight', async () => {
    const { server } = await openScreen(ALARMS_URL, {}, { responses: { [CREATE_BLOCK_ROUTE]: buildQuietBlock() } });
    await pressButton('Add a quiet time');

    await pickTime('From', '21:00');
    await pickTime('Until', '06:30');
    await pressButton('Save quiet time');

    expect(server.getRequests(CREATE_BLOCK_ROUTE)).toMatchObject([{ body: { start: '21:00', end: '06:30' } }]);
  });

  test('a block with equal times is refused', async () => {
    await openScreen(`${CHILD_URL}/quiet-hours/new`, {});

    await pickTime('From', '12:00');
    await pickTime('Until', '12:00');
    await pressButton('Save quiet time');

    expect(screen.getByText('Choose an end that differs from the start')).toBeOnTheScreen();
  });
});

describe("the child's page", () => {
  test("names the next alarm's day in the watch's time zone", async () => {
    await openScreen(CHILD_URL, { alarms: [buildAlarm({ days: [3] })] }, { services: LOS_ANGELES_SERVICES });

    expect(screen.getByText('Next alarm 17:30 tomorrow')).toBeOnTheScreen();
  });

  test('shows the end of a quiet block once it starts', async () => {
    await openScreen(
      CHILD_URL,
      { quietBlocks: [buildQuietBlock({ start: '10:25' })] },
      { services: LOS_ANGELES_SERVICES },
    );
    const chipBeforeStart = screen.queryByText(/^Quiet until/);

    await advanceTime(1.5 * MINUTE_MS);

    expect(chipBeforeStart).toBeNull();
    expect(screen.getByText('Quiet until 11:30')).toBeOnTheScreen();
  });

  test('saves a new report interval', async () => {
    const { server, user } = await openScreen(CHILD_URL, {}, { responses: { [UPDATE_DEVICE_ROUTE]: buildDevice() } });
    await pressButton('Location updates, Every minute');

    await user.press(screen.getByRole('radio', { name: /^Every 15 minutes/ }));
    await pressButton('Save');

    expect(server.getRequests(UPDATE_DEVICE_ROUTE)).toMatchObject([{ body: { reportIntervalMin: 15 } }]);
  });
});
