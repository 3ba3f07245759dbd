import { advanceTime } from '../../../test/advance-time';
import { buildDevice, buildId } from '../../../test/factories';
import { deferResponse, respondWithError, type FakeServer } from '../../../test/fake-server';
import { buildSosAlert } from '../../../test/sos-factory';
import { LIST_ROUTE, OPENING_ROUTE, renderWithSos, SOS } from '../../../test/sos-scenarios';
import { pressButton } from '../../../test/user-actions';
import { OPENING_RETRY_INTERVAL_MS } from './use-sos-openings';

const SOS_PUSH = { type: 'sos', deviceId: SOS.deviceId, alertId: SOS.id } as const;
const FAILING_OPENINGS = { responses: { [OPENING_ROUTE]: respondWithError('internal_error') } };

function listOpenings(server: FakeServer, route = OPENING_ROUTE) {
  return server.getRequests(route).map(({ body }) => body);
}

test("the retry of a tapped push's opening names the push's press, not a newer one", async () => {
  const { server, services } = await renderWithSos([], FAILING_OPENINGS);
  await services.pushNotifications.tapPush({ ...SOS_PUSH, pressCount: 2 });
  await server.emitEvent({ type: 'alert_updated', alert: buildSosAlert({ pressCount: 3 }) });

  await advanceTime(OPENING_RETRY_INTERVAL_MS);

  expect(listOpenings(server)).toEqual([{ pressCount: 2 }, { pressCount: 2 }]);
});

test('a newer press plays the siren while the opening of a tapped push is pending', async () => {
  const { server, services } = await renderWithSos([SOS], FAILING_OPENINGS);
  await services.pushNotifications.tapPush({ ...SOS_PUSH, pressCount: 1 });

  await server.emitEvent({ type: 'alert_updated', alert: buildSosAlert({ pressCount: 2 }) });

  expect(services.siren.isPlaying).toBe(true);
});

test('a tap on the push of an earlier press opens the press that the card shows', async () => {
  const { server, services } = await renderWithSos([buildSosAlert({ pressCount: 2 })]);

  await services.pushNotifications.tapPush({ ...SOS_PUSH, pressCount: 1 });

  expect(listOpenings(server)).toEqual([{ pressCount: 2 }]);
});

test('a push without pressCount opens the first press of an SOS that has not loaded', async () => {
  const { server, services } = await renderWithSos([]);

  await services.pushNotifications.tapPush(SOS_PUSH);

  expect(listOpenings(server)).toEqual([{ pressCount: 1 }]);
});

test("a push's pressCount does not apply to another child's SOS", async () => {
  const sibling = buildDevice({ id: buildId(1), childName: 'Bảo' });
  const siblingSos = buildSosAlert({}, { id: buildId(2), deviceId: sibling.id });
  const { server, services } = await renderWithSos([buildSosAlert({ pressCount: 3 }), siblingSos], {
    responses: { 'GET /v1/devices': { items: [buildDevice(), sibling] } },
  });
  await services.pushNotifications.tapPush({ ...SOS_PUSH, pressCount: 3 });

  await pressButton(/Bảo/);

  expect(listOpenings(server, `POST /v1/alerts/${siblingSos.id}/openings`)).toEqual([{ pressCount: 1 }]);
});

test('a first list that predates the opening of a tapped push never starts the siren', async () => {
  const { server, services, restartApp } = await renderWithSos([]);
  const sendList = deferResponse(server, LIST_ROUTE);
  await restartApp();
  await services.pushNotifications.tapPush(SOS_PUSH);
  const startSiren = jest.spyOn(services.siren, 'start');

  await sendList({ items: [SOS] });

  expect(startSiren).not.toHaveBeenCalled();
});
