import type { HealthDay } from '@family-safety/contract/health';
import { MINUTE_MS } from '@family-safety/contract/time';
import { fireEvent, screen } from '@testing-library/react-native';
import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import { Path } from 'react-native-svg';
import { advanceTime } from '../../../test/advance-time';
import { buildDevice, buildFamily, DEVICE_ID } from '../../../test/factories';
import { buildHealthDay } from '../../../test/health-factory';
import { renderApp, type RenderAppOptions } from '../../../test/render-app';
import { fillField, pressButton } from '../../../test/user-actions';
import { lightColors } from '../../design/tokens';

const HEALTH_ROUTE = 'GET /v1/devices/*/health';
const UPDATE_ROUTE = 'PATCH /v1/devices/*';
const HEALTH_URL = `/devices/${DEVICE_ID}/health`;

const MONDAY = buildHealthDay({ date: '2027-01-11', steps: 8000, sleepDeepMin: 150, sleepLightMin: 400, awakeMin: 20 });
const TUESDAY = buildHealthDay({ date: '2027-01-12', steps: 4210 });

function renderHealth(days: HealthDay[], { responses, ...options }: RenderAppOptions = {}) {
  return renderApp({
    url: HEALTH_URL,
    responses: { [HEALTH_ROUTE]: { items: days }, [UPDATE_ROUTE]: buildDevice(), ...responses },
    services: { chartRenderer: { SvgChart, SVGRenderer } },
    ...options,
  });
}

/** Gives a chart its width, and returns the props of the react-native-svg paths that it then draws. */
async function drawChart(chartIndex: number) {
  const chart = screen.getAllByTestId('chart', { includeHiddenElements: true })[chartIndex];
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  await advanceTime();
  return chart.findAllByType(Path).map((path) => path.props);
}

test('the steps chart draws a bar for each day with data, and the goal line', async () => {
  await renderHealth([MONDAY, TUESDAY]);

  const paths = await drawChart(0);

  expect(paths).toMatchObject([
    { fill: lightColors.chartSteps },
    { fill: lightColors.chartStepsBelowGoal },
    { stroke: lightColors.textMuted },
  ]);
});

test("a bar opens its day, whose ring draws the night's stages", async () => {
  await renderHealth([MONDAY, TUESDAY]);

  await pressButton(/11 January, 9 h 10 min of sleep. Deep 2 h 30 min, Light 6 h 40 min, Awake 20 min/);

  expect(await drawChart(1)).toMatchObject([
    { fill: lightColors.chartSleepDeep },
    { fill: lightColors.chartSleepLight },
    { fill: lightColors.chartAwake },
  ]);
});

test("the exercise chart has a bar for a day's minutes", async () => {
  await renderHealth([buildHealthDay({ date: '2027-01-11', exerciseMin: 45 })]);

  expect(screen.getByRole('button', { name: /11 January, 45 min of exercise/ })).toBeOnTheScreen();
});

test('a screen reader can tell a day without data from a day of 0 steps', async () => {
  await renderHealth([buildHealthDay({ date: '2027-01-12', steps: 0 })]);

  expect(screen.getByRole('button', { name: /11 January, no data/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /12 January, 0 steps/ })).toBeOnTheScreen();
});

test("the week's heading has today's steps until the first day has ended", async () => {
  await renderHealth([TUESDAY]);

  expect(screen.getByRole('heading', { name: 'Steps today, 4,210' })).toBeOnTheScreen();
});

test('a watch that only counts steps shows its sleep as missing', async () => {
  await renderHealth([TUESDAY]);

  expect(screen.getByRole('heading', { name: 'Sleep a night, No data' })).toBeOnTheScreen();
});

test("a parent in another time zone gets the previous week of the watch's calendar", async () => {
  const device = buildDevice({ timeZone: 'America/New_York' });
  const { server } = await renderHealth([], { responses: { 'GET /v1/devices': { items: [device] } } });

  await pressButton('Previous week');

  expect(server.getRequests(HEALTH_ROUTE).at(-1)?.url.search).toBe('?from=2026-12-29&to=2027-01-04');
});

test('a goal typed as "7,500" is saved as 7500', async () => {
  const { server } = await renderHealth([TUESDAY]);
  await pressButton('Change the goal of 6,000 steps');
  await fillField('Steps a day', '7,500');

  await pressButton('Save goal');

  expect(server.getRequests(UPDATE_ROUTE)).toMatchObject([{ body: { stepGoal: 7500 } }]);
});

test('a goal below the minimum is refused with the valid range', async () => {
  const { server } = await renderHealth([], { url: `${HEALTH_URL}/goal` });
  await fillField('Steps a day', '50');

  await pressButton('Save goal');

  expect(screen.getByText('Choose a goal of 1,000–50,000 steps')).toBeOnTheScreen();
  expect(server.getRequests(UPDATE_ROUTE)).toEqual([]);
});

test('a member sees the goal without a control to change it', async () => {
  await renderHealth([TUESDAY], { responses: { 'GET /v1/family': buildFamily({ role: 'member' }) } });

  expect(screen.getByText('Goal 6,000')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Change the goal/ })).toBeNull();
});

test("Home's steps follow a new report", async () => {
  const { server } = await renderHealth([TUESDAY], { url: '/' });
  server.setResponse(HEALTH_ROUTE, { items: [{ ...TUESDAY, steps: 4500 }] });

  await server.emitEvent({ type: 'health_updated', deviceId: DEVICE_ID });

  expect(screen.getByLabelText('4,500 steps today')).toBeOnTheScreen();
});

test("after the watch's midnight, Home does not show yesterday's steps as today's", async () => {
  await renderHealth([TUESDAY], { url: '/' });

  jest.setSystemTime(new Date('2027-01-12T23:59:30+07:00'));
  await advanceTime(MINUTE_MS);

  expect(screen.getByLabelText('No steps reported today')).toBeOnTheScreen();
});
