import { buildDevice, buildId, buildInstant, DEVICE_ID, USER_ID } from './factories';
import { createFakeCallTransport } from './fake-call-transport';
import { renderApp } from './render-app';
import { pressButton } from './user-actions';

export const CALL_ID = buildId(900);
export const SIM_NUMBER = '+84912345678';
export const PLACE_ROUTE = `POST /v1/devices/${DEVICE_ID}/calls`;
export const GET_ROUTE = `GET /v1/calls/${CALL_ID}`;
export const ANSWER_ROUTE = `POST /v1/calls/${CALL_ID}/answer`;
export const END_ROUTE = `POST /v1/calls/${CALL_ID}/end`;

export const OUTGOING_CALL = {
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
export const INCOMING_CALL = { ...OUTGOING_CALL, direction: 'from_watch', callerId: null, kind: 'video' } as const;
export const ANSWERED_CALL = { ...INCOMING_CALL, state: 'active', answeredBy: USER_ID } as const;

export async function renderWithCalls({ url = '/', responses = {}, permissions = {} } = {}) {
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

export async function placeCall(options = {}) {
  const app = await renderWithCalls(options);
  await pressButton('Call');
  return app;
}
