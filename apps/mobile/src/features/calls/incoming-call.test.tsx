import { SECOND_MS } from '@family-safety/contract/time';
import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/advance-time';
import {
  ANSWER_ROUTE,
  ANSWERED_CALL,
  CALL_ID,
  GET_ROUTE,
  INCOMING_CALL,
  renderWithCalls,
} from '../../../test/call-scenarios';
import { respondWithError } from '../../../test/fake-server';
import { pressButton } from '../../../test/user-actions';

async function receiveCall() {
  const app = await renderWithCalls();
  app.server.setResponse('GET /v1/me/incoming-calls', { items: [INCOMING_CALL] });
  await app.server.emitEvent({ type: 'call_updated', call: INCOMING_CALL });
  return app;
}

describe('an incoming call', () => {
  test('rings without opening the microphone or the camera', async () => {
    const { audio, rtc } = await receiveCall();

    expect(screen.getByText('Incoming video call')).toBeVisible();
    expect(audio.state.tone).toBe('ringtone');
    expect(rtc.listOpenTracks()).toEqual([]);
  });

  test.each([
    ['a server error', respondWithError('internal_error')],
    ['a connection error', () => Promise.reject(new TypeError('Network request failed'))],
  ])('rings 2 seconds after its request has failed with %s', async (_cause, failedResponse) => {
    const { server, audio } = await renderWithCalls();
    server.setResponse('GET /v1/me/incoming-calls', failedResponse);
    await server.emitEvent({ type: 'call_updated', call: INCOMING_CALL });
    server.setResponse('GET /v1/me/incoming-calls', { items: [INCOMING_CALL] });

    await advanceTime(2 * SECOND_MS);

    expect(audio.state.tone).toBe('ringtone');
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
