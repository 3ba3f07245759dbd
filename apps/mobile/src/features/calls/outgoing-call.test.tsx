import { CALL_TIMEOUT_MS } from '@family-safety/contract/calls';
import { SECOND_MS } from '@family-safety/contract/time';
import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/advance-time';
import {
  END_ROUTE,
  OUTGOING_CALL,
  PLACE_ROUTE,
  placeCall,
  renderWithCalls,
  SIM_NUMBER,
} from '../../../test/call-scenarios';
import { buildDevice } from '../../../test/factories';
import { createFakePermission } from '../../../test/fake-permission';
import { respondWithError } from '../../../test/fake-server';
import { pressButton } from '../../../test/user-actions';

const LIST_ROUTE = 'GET /v1/devices/*/calls';

function respondAfterOneSecond() {
  return new Promise((resolve) => setTimeout(resolve, SECOND_MS, OUTGOING_CALL));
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

  test('hides the screens beneath it from screen readers', async () => {
    await placeCall();

    expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
  });

  test('to an offline watch does not claim that the watch is ringing', async () => {
    await placeCall({ responses: { 'GET /v1/devices': { items: [buildDevice({ online: false })] } } });

    expect(screen.getByText("The watch is offline. We'll keep trying.")).toBeVisible();
    expect(screen.queryByText('Ringing the watch…')).toBeNull();
  });

  test('fails with "Watch offline" after 45 s without an answer', async () => {
    await placeCall();

    await advanceTime(CALL_TIMEOUT_MS);

    expect(screen.getByText('Call failed')).toBeVisible();
    expect(screen.getByText('Watch offline')).toBeVisible();
  });

  test('shows "Call failed" without "Watch offline" after a media timeout', async () => {
    const { server } = await placeCall();

    await server.emitEvent({
      type: 'call_updated',
      call: { ...OUTGOING_CALL, state: 'missed', endReason: 'connect_failed' },
    });

    expect(screen.getByText('Call failed')).toBeVisible();
    expect(screen.queryByText('Watch offline')).toBeNull();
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
    const { server } = await placeCall({ responses: { [PLACE_ROUTE]: respondAfterOneSecond } });

    await server.emitEvent({
      type: 'call_updated',
      call: { ...OUTGOING_CALL, state: 'missed', endReason: 'declined' },
    });
    await advanceTime(SECOND_MS);

    expect(screen.getByText('Call declined')).toBeVisible();
  });

  test('that is canceled before the response arrives is ended on the server', async () => {
    const { server } = await placeCall({ responses: { [PLACE_ROUTE]: respondAfterOneSecond } });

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
