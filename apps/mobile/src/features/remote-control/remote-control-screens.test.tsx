import type { Command, CommandInput } from '@family-safety/contract/commands';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@family-safety/contract/time';
import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/advance-time';
import { buildCommand } from '../../../test/command-factory';
import {
  buildDevice,
  buildFamily,
  buildId,
  buildInstant,
  DEVICE_ID,
  OTHER_USER_ID,
  USER_ID,
} from '../../../test/factories';
import { respondWithError, type FakeResponse, type FakeServer, type RecordedRequest } from '../../../test/fake-server';
import { buildPhoto } from '../../../test/photo-factory';
import { renderApp } from '../../../test/render-app';
import { buildSosAlert } from '../../../test/sos-factory';
import { pressButton } from '../../../test/user-actions';
import { buildQuietBlock, buildWatchSettings, SETTINGS_ROUTE } from '../../../test/watch-settings-factory';

const COMMAND_ROUTE = 'POST /v1/devices/*/commands';
const PHOTOS_ROUTE = 'GET /v1/devices/*/photos';
const DELETE_ROUTE = `DELETE /v1/devices/${DEVICE_ID}/photos/${buildId(1)}`;

const AS_MEMBER = { 'GET /v1/family': buildFamily({ role: 'member' }) };
const DURING_SOS = { 'GET /v1/sos/unresolved': { items: [buildSosAlert({ openedBy: [USER_ID] })] } };
const DURING_QUIET_HOURS = { [SETTINGS_ROUTE]: buildWatchSettings({ quietBlocks: [buildQuietBlock()] }) };

const NEWER_PHOTO = buildPhoto();
const OLDER_PHOTO = { ...NEWER_PHOTO, id: buildId(2), requestedBy: USER_ID, createdAt: buildInstant(-HOUR_MS) };

function renderScreen(responses: Record<string, FakeResponse> = {}, url = `/devices/${DEVICE_ID}/remote-control`) {
  return renderApp({
    url,
    responses: {
      [COMMAND_ROUTE]: ({ body }: RecordedRequest) => buildCommand(body as Partial<Command>),
      [PHOTOS_ROUTE]: { items: [NEWER_PHOTO, OLDER_PHOTO], nextCursor: null },
      ...responses,
    },
  });
}

function listSentInputs(server: FakeServer) {
  return server.getRequests(COMMAND_ROUTE).map(({ body }) => body as Required<CommandInput>);
}

function listSentTypes(server: FakeServer) {
  return listSentInputs(server).map(({ type }) => type);
}

test.each([
  ['Ring watch', 'ring'],
  ['Take photo', 'photo'],
])('%s sends the command %s and shows it as queued', async (label, type) => {
  const { server } = await renderScreen();

  await pressButton(new RegExp(`^${label}`));

  expect(listSentTypes(server)).toEqual([type]);
  expect(screen.getByText(/^Queued/)).toBeOnTheScreen();
});

test("another member's command shows its live state, requester and age", async () => {
  const { server } = await renderScreen();

  await server.emitEvent({
    type: 'command_updated',
    command: buildCommand({
      type: 'ring',
      state: 'done',
      requestedBy: OTHER_USER_ID,
      createdAt: buildInstant(-2.5 * MINUTE_MS),
    }),
  });

  expect(screen.getByText('Done. The watch started ringing.')).toBeOnTheScreen();
  expect(screen.getByText('Requested by Grandma 2 min ago')).toBeOnTheScreen();
});

test('a refused command shows the reason', async () => {
  await renderScreen({ [COMMAND_ROUTE]: respondWithError('command_limit_reached') });

  await pressButton(/^Ring watch/);

  expect(screen.getByText(/Many requests are already waiting/)).toBeOnTheScreen();
});

test('a command that is retried after a failure keeps its id', async () => {
  const { server } = await renderScreen({ [COMMAND_ROUTE]: respondWithError('internal_error') });
  await pressButton(/^Take photo/);

  await pressButton(/^Take photo/);

  const [firstInput, secondInput] = listSentInputs(server);
  expect(secondInput).toEqual({ id: firstInput?.id, type: 'photo' });
});

test('a command whose response was lost shows its state instead of the error', async () => {
  const { server } = await renderScreen({ [COMMAND_ROUTE]: respondWithError('internal_error') });
  await pressButton(/^Ring watch/);
  const [input] = listSentInputs(server);

  await server.emitEvent({ type: 'command_updated', command: buildCommand({ ...input, state: 'done' }) });

  expect(screen.getByText(/^Done/)).toBeOnTheScreen();
});

test('during quiet hours, a photo is requested only after the warning is confirmed', async () => {
  const { server } = await renderScreen(DURING_QUIET_HOURS);

  await pressButton(/^Take photo/);
  const typesBeforeConfirmation = listSentTypes(server);
  await pressButton('Take photo anyway');

  expect([typesBeforeConfirmation, listSentTypes(server)]).toEqual([[], ['photo']]);
});

test('Take photo says when the watch may not show that it takes one', async () => {
  await renderScreen({ 'GET /v1/devices': { items: [buildDevice({ protocol: 'setracker' })] } });

  expect(screen.getByText('This watch may not show it, so tell Mai first')).toBeOnTheScreen();
});

test('during an SOS, Ring warns instead of sending', async () => {
  const { server } = await renderScreen(DURING_SOS);

  await pressButton(/^Ring watch/);

  expect(screen.getByText(/If Mai is hiding/)).toBeOnTheScreen();
  expect(listSentTypes(server)).toEqual([]);
});

test('Power off is sent only after its confirmation', async () => {
  const { server } = await renderScreen();

  await pressButton(/^Power off/);
  const typesBeforeConfirmation = listSentTypes(server);
  await pressButton('Power off the watch');

  expect([typesBeforeConfirmation, listSentTypes(server)]).toEqual([[], ['power_off']]);
});

test('Power off is disabled, with the reason, while the watch is offline', async () => {
  await renderScreen({ 'GET /v1/devices': { items: [buildDevice({ online: false })] } });

  expect(screen.getByRole('button', { name: /^Power off/ })).toBeDisabled();
  expect(screen.getByText('Not possible while the watch is offline')).toBeOnTheScreen();
});

test('a powered-off watch blocks commands and says that it must be switched on by hand', async () => {
  const device = buildDevice({ online: false, poweredOff: { at: buildInstant(), userId: OTHER_USER_ID } });

  await renderScreen({ 'GET /v1/devices': { items: [device] } });

  expect(screen.getByText(/^Powered off by Grandma at 10:24.*switched on by hand/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Ring watch/ })).toBeDisabled();
});

test('every command is disabled while the phone is offline', async () => {
  const { services } = await renderScreen();

  await services.networkMonitor.setValue(false);

  expect(screen.getAllByRole('button', { name: /^(Ring watch|Take photo|Power off)/, disabled: true })).toHaveLength(3);
});

test('Find on Home rings the watch', async () => {
  const { server } = await renderScreen({}, '/');

  await pressButton('Find');
  await pressButton('Ring watch');

  expect(listSentTypes(server)).toEqual(['ring']);
});

test('Find warns during quiet hours', async () => {
  await renderScreen(DURING_QUIET_HOURS, '/');

  await pressButton('Find');

  expect(screen.getByText(/^Quiet hours are on/)).toBeOnTheScreen();
});

test('the viewer says who requested the photo and when', async () => {
  await renderScreen();

  await pressButton(/Requested by Grandma/);

  expect(screen.getByText('Today at 10:24')).toBeOnTheScreen();
  expect(screen.getByText('Requested by Grandma')).toBeOnTheScreen();
});

test('Next photo shows the older photo', async () => {
  await renderScreen();
  await pressButton(/Requested by Grandma/);

  await pressButton('Next photo');

  expect(screen.getByText('Requested by you')).toBeOnTheScreen();
});

test('an admin deletes a photo after a confirmation', async () => {
  const { server } = await renderScreen({ [DELETE_ROUTE]: null });
  await pressButton(/Requested by Grandma/);

  await pressButton('Delete photo');
  await pressButton('Delete for everyone');

  expect(server.getRequests(DELETE_ROUTE)).toHaveLength(1);
  expect(screen.queryByRole('button', { name: 'Close photo' })).toBeNull();
});

test('a member sees no Delete photo', async () => {
  await renderScreen(AS_MEMBER);

  await pressButton(/Requested by Grandma/);

  expect(screen.getByRole('button', { name: 'Close photo' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete photo' })).toBeNull();
});

test('a new photo appears in the empty gallery', async () => {
  const { server } = await renderScreen(
    { [PHOTOS_ROUTE]: { items: [], nextCursor: null } },
    `/devices/${DEVICE_ID}/photos`,
  );
  server.setResponse(PHOTOS_ROUTE, { items: [NEWER_PHOTO], nextCursor: null });

  await server.emitEvent({ type: 'photos_updated', deviceId: DEVICE_ID });

  expect(screen.getByRole('button', { name: /Requested by Grandma/ })).toBeOnTheScreen();
});

test('the gallery does not repeat the request for a page that failed to load', async () => {
  const respondWithPage = ({ url }: RecordedRequest) =>
    url.searchParams.has('cursor') ? respondWithError('internal_error')() : { items: [NEWER_PHOTO], nextCursor: '7' };
  const { server } = await renderScreen({ [PHOTOS_ROUTE]: respondWithPage }, `/devices/${DEVICE_ID}/photos`);

  await advanceTime(SECOND_MS);

  expect(server.getRequests(PHOTOS_ROUTE).map(({ url }) => url.searchParams.get('cursor'))).toEqual([null, '7']);
});
