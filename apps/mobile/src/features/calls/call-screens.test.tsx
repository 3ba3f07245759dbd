import { CALL_TIMEOUT_MS } from '@family-safety/contract/calls';
import { SECOND_MS } from '@family-safety/contract/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/advance-time';
import { buildDevice, buildId, buildInstant, DEVICE_ID, USER_ID } from '../../../test/factories';
import { createFakeCallTransport } from '../../../test/fake-call-transport';
import { createFakePermission } from '../../../test/fake-permission';
import { respondWithError } from '../../../test/fake-server';
import { renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';

const CALL_ID = buildId(900);
const SIM_NUMBER = '+84912345678';
const PLACE_ROUTE = `POST /v1/devices/${DEVICE_ID}/calls`;
const LIST_ROUTE = `GET /v1/devices/${DEVICE_ID}/calls`;
const GET_ROUTE = `GET /v1/calls/${CALL_ID}`;
const ANSWER_ROUTE = `POST /v1/calls/${CALL_ID}/answer`;
const END_ROUTE = `POST /v1/calls/${CALL_ID}/end`;

const OUTGOING_CALL = {
  id: CALL_ID,
  deviceId: DEVICE_ID,
  direction: 'to_watch',
  callerId: USER_ID,
  answeredBy: null,
  kind: 'voice',
  state: 'ringing',
  startedAt: buildInstant(0),
  connectedAt: null,
  endedAt: null,
  endReason: null,
  iceServers: [],
} as const;
const INCOMING_CALL = { ...OUTGOING_CALL, direction: 'from_watch', callerId: null, kind: 'video' } as const;
const ANSWERED_CALL = { ...INCOMING_CALL, state: 'active', answeredBy: USER_ID } as const;

async function renderWithCalls({ url = '/', responses = {}, permissions = {} } = {}) {
  const callTransport = { ...createFakeCallTransport(), ...permissions };
  const app = await renderApp({
    url,
    services: { callTransport },
    responses: {
      'GET /v1/devices': { items: [buildDevice({ simNumber: SIM_NUMBER })] },
      [PLACE_ROUTE]: OUTGOING_CALL,
      [GET_ROUTE]: INCOMING_CALL,
      [ANSWER_ROUTE]: ANSWERED_CALL,
      ...responses,
    },
  });
  return { ...app, ...callTransport };
}

async function placeCall(options = {}) {
  const app = await renderWithCalls(options);
  await pressButton('Call');
  return app;
}

async function connectCall(options = {}) {
  const app = await placeCall(options);
  await app.server.emitEvent({ type: 'call_updated', call: { ...OUTGOING_CALL, state: 'active' } });
  act(() => app.rtc.connections[0].setConnectionState('connected'));
  return app;
}

async function receiveCall() {
  const app = await renderWithCalls();
  app.server.setResponse('GET /v1/me/incoming-calls', { items: [INCOMING_CALL] });
  await app.server.emitEvent({ type: 'call_updated', call: INCOMING_CALL });
  return app;
}

async function toggleSwitch(name: string) {
  fireEvent.press(screen.getByRole('switch', { name }));
  await advanceTime();
}

describe('an outgoing call', () => {
  test('cannot be placed while the phone is offline', async () => {
    const { services } = await renderWithCalls();

    await services.networkMonitor.setValue(false);

    expect(screen.getByRole('button', { name: 'Call' })).toBeDisabled();
  });

  test('rings with the ringback tone', async () => {
    const { audio } = await placeCall();

    expect(screen.getByText('Ringing the watch…')).toBeVisible();
    expect(audio.state.tone).toBe('ringback');
  });

  test('fails with "Watch offline" after 45 s without an answer', async () => {
    await placeCall();

    await advanceTime(CALL_TIMEOUT_MS);

    expect(screen.getByText('Call failed')).toBeVisible();
    expect(screen.getByText('Watch offline')).toBeVisible();
  });

  test('that fails offers to dial the SIM number', async () => {
    const { services } = await placeCall({ responses: { [PLACE_ROUTE]: respondWithError('internal_error') } });

    await pressButton('Dial SIM number');

    expect(services.externalApps.dialNumber).toHaveBeenCalledWith(SIM_NUMBER);
  });

  test('to a busy watch says so', async () => {
    await placeCall({
      responses: {
        [PLACE_ROUTE]: respondWithError('call_busy'),
        [LIST_ROUTE]: { items: [OUTGOING_CALL] },
        [END_ROUTE]: respondWithError('forbidden'),
      },
    });

    expect(screen.getByText('Mai is on another call.')).toBeVisible();
  });

  test('replaces a call that this session has left open', async () => {
    const respondBusyOnce = jest
      .fn()
      .mockImplementationOnce(respondWithError('call_busy'))
      .mockReturnValue(OUTGOING_CALL);

    await placeCall({
      responses: { [PLACE_ROUTE]: respondBusyOnce, [LIST_ROUTE]: { items: [OUTGOING_CALL] }, [END_ROUTE]: null },
    });

    expect(screen.getByText('Ringing the watch…')).toBeVisible();
  });

  test('that is declined before the response arrives shows as declined', async () => {
    const delayedResponse = () => new Promise((resolve) => setTimeout(resolve, SECOND_MS, OUTGOING_CALL));
    const { server } = await placeCall({ responses: { [PLACE_ROUTE]: delayedResponse } });

    await server.emitEvent({
      type: 'call_updated',
      call: { ...OUTGOING_CALL, state: 'missed', endReason: 'declined' },
    });
    await advanceTime(SECOND_MS);

    expect(screen.getByText('Call declined')).toBeVisible();
  });

  test('that is canceled before the response arrives is ended on the server', async () => {
    const delayedResponse = () => new Promise((resolve) => setTimeout(resolve, SECOND_MS, OUTGOING_CALL));
    const { server } = await placeCall({ responses: { [PLACE_ROUTE]: delayedResponse } });

    await pressButton('End');
    await advanceTime(SECOND_MS);

    expect(server.getRequests(END_ROUTE)).toHaveLength(1);
  });

  test('is not placed with a refused microphone, and links to Settings', async () => {
    const { server, services } = await placeCall({
      permissions: { microphonePermission: createFakePermission('blocked') },
    });

    await pressButton('Open Settings');

    expect(services.externalApps.openSettings).toHaveBeenCalled();
    expect(server.getRequests(PLACE_ROUTE)).toEqual([]);
  });
});

describe('a connected call', () => {
  test('shows its duration', async () => {
    await connectCall();

    await advanceTime(12.4 * SECOND_MS);

    expect(screen.getByRole('timer')).toHaveTextContent('0:12');
  });

  test('disables the microphone track on Mute', async () => {
    const { rtc } = await connectCall();

    await toggleSwitch('Mute');

    expect(rtc.listOpenTracks()).toMatchObject([{ kind: 'audio', enabled: false }]);
  });

  test('routes the sound to the speaker on Speaker', async () => {
    const { audio } = await connectCall();

    await toggleSwitch('Speaker');

    expect(audio.state.isSpeakerOn).toBe(true);
  });

  test('replaces the front camera with the back camera on Flip camera', async () => {
    const { rtc } = await connectCall();
    await toggleSwitch('Video');

    await pressButton('Flip camera');

    expect(rtc.listOpenTracks()).toMatchObject([{ kind: 'audio' }, { facing: 'environment' }]);
  });

  test('continues with voice if the camera is refused', async () => {
    const { rtc } = await connectCall({ permissions: { cameraPermission: createFakePermission('blocked') } });

    await toggleSwitch('Video');

    expect(screen.getByText('Camera access is off, so Mai can only hear you.')).toBeVisible();
    expect(rtc.listOpenTracks()).toMatchObject([{ kind: 'audio' }]);
  });

  test('keeps the socket and the microphone, but not the camera, in the background', async () => {
    const { server, services, rtc } = await connectCall();
    await toggleSwitch('Video');

    await services.foregroundMonitor.setValue(false);

    expect(server.sockets.at(-1).isClosed).toBe(false);
    expect(rtc.listOpenTracks()).toMatchObject([{ kind: 'audio' }]);
  });

  test('continues while it is minimized', async () => {
    const { rtc } = await connectCall();

    await pressButton('Minimise call');

    expect(screen.getByRole('button', { name: 'Return to the call with Mai' })).toBeVisible();
    expect(rtc.connections[0].connectionState).toBe('connected');
  });

  test('opens a new socket when its media disconnects', async () => {
    const { server, rtc } = await connectCall();

    act(() => rtc.connections[0].setConnectionState('disconnected'));
    await advanceTime();

    expect(screen.getByText('Reconnecting…')).toBeVisible();
    expect(server.sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
  });

  test('releases the microphone and the audio session on End', async () => {
    const { server, rtc, audio } = await connectCall();

    await pressButton('End');

    expect(server.getRequests(END_ROUTE)).toMatchObject([{ body: { reason: 'hung_up' } }]);
    expect(rtc.listOpenTracks()).toEqual([]);
    expect(audio.state.hasSession).toBe(false);
  });
});

describe('an incoming call', () => {
  test('rings without opening the microphone or the camera', async () => {
    const { audio, rtc } = await receiveCall();

    expect(screen.getByText('Incoming video call')).toBeVisible();
    expect(audio.state.tone).toBe('ringtone');
    expect(rtc.listOpenTracks()).toEqual([]);
  });

  test('connects on Answer', async () => {
    const { rtc } = await receiveCall();

    await pressButton('Answer');

    expect(screen.getByText('Connecting…')).toBeVisible();
    expect(rtc.connections).toMatchObject([{ signalingState: 'have-local-offer' }]);
  });

  test('stops ringing on Decline', async () => {
    const { server, audio } = await receiveCall();

    await pressButton('Decline');

    expect(server.getRequests(`POST /v1/calls/${CALL_ID}/decline`)).toHaveLength(1);
    expect(audio.state.tone).toBeNull();
  });

  test('that another phone has answered first says so', async () => {
    const { server } = await receiveCall();
    server.setResponse(ANSWER_ROUTE, respondWithError('call_not_ringing'));
    server.setResponse(GET_ROUTE, ANSWERED_CALL);

    await pressButton('Answer');

    expect(screen.getByText('Answered by you')).toBeVisible();
  });

  test.each([
    ['Answer', { state: 'ringing' }],
    ['Call back', { state: 'missed', endReason: 'no_answer' }],
  ])('that is opened by its link offers "%s" if it is %j', async (buttonName, callFields) => {
    await renderWithCalls({
      url: `/calls/${CALL_ID}`,
      responses: { [GET_ROUTE]: { ...INCOMING_CALL, ...callFields } },
    });
    await advanceTime();

    expect(screen.getByRole('button', { name: buttonName })).toBeVisible();
  });
});
