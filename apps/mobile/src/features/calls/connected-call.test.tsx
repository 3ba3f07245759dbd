import { SECOND_MS } from '@family-safety/contract/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/advance-time';
import { END_ROUTE, OUTGOING_CALL, placeCall } from '../../../test/call-scenarios';
import { DEVICE_ID } from '../../../test/factories';
import { createFakePermission } from '../../../test/fake-permission';
import { pressButton } from '../../../test/user-actions';

async function connectCall(options = {}) {
  const app = await placeCall(options);
  await app.server.emitEvent({ type: 'call_updated', call: { ...OUTGOING_CALL, state: 'active' } });
  act(() => app.rtc.connections[0].setConnectionState('connected'));
  return app;
}

async function toggleSwitch(name: string) {
  fireEvent.press(screen.getByRole('switch', { name }));
  await advanceTime();
}

describe('a connected call', () => {
  test('closes when its watch is removed', async () => {
    const { server } = await connectCall();
    const muteSwitch = screen.getByRole('switch', { name: 'Mute' });

    await server.emitEvent({ type: 'device_removed', deviceId: DEVICE_ID });

    expect(muteSwitch).not.toBeOnTheScreen();
  });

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

  test('links to Settings if the camera is refused', async () => {
    const { services } = await connectCall({ permissions: { cameraPermission: createFakePermission('blocked') } });
    await toggleSwitch('Video');

    await pressButton('Open Settings');

    expect(services.externalApps.openSettings).toHaveBeenCalled();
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

  test('is minimized by a tap on a notification', async () => {
    const { services } = await connectCall();

    await services.pushNotifications.tapPush({ type: 'chat', deviceId: DEVICE_ID });

    expect(screen.getByRole('button', { name: 'Return to the call with Mai' })).toBeVisible();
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
