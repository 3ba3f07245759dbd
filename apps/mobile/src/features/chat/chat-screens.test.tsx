import { MESSAGE_PAGE_SIZE, type Message } from '@family-safety/contract/chat';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@family-safety/contract/time';
import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/advance-time';
import { buildDevice, buildFamily, buildId, buildInstant, DEVICE_ID, OTHER_USER_ID } from '../../../test/factories';
import { createFakePermission } from '../../../test/fake-permission';
import { deferResponse, withholdResponse } from '../../../test/fake-server';
import { createFakeVoiceAudio } from '../../../test/fake-voice-audio';
import { buildMessage, buildOwnMessage, respondWithStoredMessage } from '../../../test/message-factory';
import { renderApp, type RenderAppOptions } from '../../../test/render-app';
import { buildSosAlert } from '../../../test/sos-factory';
import { fillField, pressButton } from '../../../test/user-actions';
import { SAVE_DELAY_MS } from '../../store/offline-cache.listeners';

const PAGE_ROUTE = 'GET /v1/devices/*/messages';
const READ_ROUTE = 'POST /v1/devices/*/messages/read';
const VOICE_ROUTE = 'PUT /v1/devices/*/voice-messages/*';
const CALL_ROUTE = 'POST /v1/devices/*/calls';
const VOICE_MESSAGE = buildMessage({ kind: 'voice', mediaUrl: '/v1/media/first', durationS: 5 });
const UNREAD_THREADS = { items: [{ deviceId: DEVICE_ID, lastMessage: buildMessage(), unreadCount: 2 }] };

function renderChat(items: Message[], { responses, services }: RenderAppOptions = {}) {
  return renderApp({
    url: '/chat',
    services,
    responses: {
      [PAGE_ROUTE]: { items, nextCursor: null },
      [READ_ROUTE]: null,
      [VOICE_ROUTE]: withholdResponse,
      [CALL_ROUTE]: withholdResponse,
      'POST /v1/devices/*/messages': respondWithStoredMessage,
      ...responses,
    },
  });
}

/** A full page, which the message with `sequence` 1 precedes. */
function buildNewestPage() {
  return Array.from({ length: MESSAGE_PAGE_SIZE }, (_, index) =>
    buildMessage({ sequence: MESSAGE_PAGE_SIZE + 1 - index }),
  );
}

async function holdRecordButton({ slideDistance }: { slideDistance: number }) {
  const button = screen.getByRole('button', { name: 'Record a voice message' });
  fireEvent(button, 'pressIn', { nativeEvent: { pageX: 350 } });
  fireEvent(button, 'longPress');
  await advanceTime(2 * SECOND_MS);
  fireEvent(button, 'pressMove', { nativeEvent: { pageX: 350 - slideDistance } });
  fireEvent(button, 'pressOut');
  await advanceTime();
}

describe('unread messages', () => {
  test('Home and the tab show the unread count', async () => {
    await renderApp({ responses: { 'GET /v1/threads': UNREAD_THREADS } });

    expect(screen.getByRole('button', { name: 'Chat, 2 unread' })).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Chat, 2 unread' })).toBeOnTheScreen();
  });

  test('a message is marked as read only while the thread is visible', async () => {
    const { server, user } = await renderChat([buildMessage({ sequence: 1 })]);
    await user.press(screen.getByRole('tab', { name: 'Alerts' }));

    await server.emitEvent({ type: 'message_created', message: buildMessage({ sequence: 2 }) });

    expect(server.getRequests(READ_ROUTE)).toMatchObject([{ body: { sequence: 1 } }]);
  });
});

describe('the thread', () => {
  test('a response that predates a new message does not remove it', async () => {
    const { server } = await renderChat([buildMessage()]);
    const sendResponse = deferResponse(server, PAGE_ROUTE);
    await server.emitEvent({ type: 'authenticated' });
    await server.emitEvent({
      type: 'message_created',
      message: buildMessage({ sequence: 2, body: 'I am at the gate' }),
    });

    await sendResponse({ items: [buildMessage()], nextCursor: null });

    expect(screen.getByText('I am at the gate')).toBeOnTheScreen();
  });

  test('with two watches, a row of the list opens its thread', async () => {
    const devices = { items: [buildDevice({ id: buildId(2), childName: 'Bảo' }), buildDevice()] };
    await renderChat([], { responses: { 'GET /v1/devices': devices, 'GET /v1/threads': UNREAD_THREADS } });

    await pressButton('Mai, 2 unread, Mai: I got them all right');

    expect(screen.getByRole('heading', { name: 'Mai and family' })).toBeOnTheScreen();
  });

  test('messages have their sender, and a separator for each day', async () => {
    await renderChat([
      buildMessage({ sequence: 3, senderType: 'user', senderId: OTHER_USER_ID, senderName: 'Grandma' }),
      buildMessage({ sequence: 2 }),
      buildMessage({ sequence: 1, createdAt: buildInstant(-DAY_MS) }),
    ]);

    expect(screen.getByText('Grandma · 10:24')).toBeOnTheScreen();
    expect(screen.getAllByRole('heading', { name: /^(Today|Yesterday)$/ })).toHaveLength(2);
  });

  test('a receipt updates the status', async () => {
    const { server } = await renderChat([buildOwnMessage()]);

    await server.emitEvent({ type: 'message_updated', message: buildOwnMessage({ status: 'read' }) });

    expect(screen.getByText('10:24 · Read by watch')).toBeOnTheScreen();
  });

  test('reaching the oldest message adds the previous page', async () => {
    const newestPage = { items: [buildMessage({ sequence: 2, body: 'Newer' })], nextCursor: '2' };
    const { server } = await renderChat([], { responses: { [PAGE_ROUTE]: newestPage } });
    server.setResponse(PAGE_ROUTE, { items: [buildMessage({ sequence: 1, body: 'Older' })], nextCursor: null });

    fireEvent(screen.getByLabelText('Conversation'), 'endReached');
    await advanceTime();

    expect(screen.getAllByText(/^(Newer|Older)$/)).toHaveLength(2);
  });

  test('a viewed thread opens while the server is unreachable', async () => {
    const { server, restartApp } = await renderChat([buildMessage({ body: 'Hello' })]);
    await advanceTime(10 * SECOND_MS);
    server.isReachable = false;

    await restartApp({ url: '/chat' });

    expect(screen.getByText('Hello')).toBeOnTheScreen();
  });

  test("a deleted account's message leaves the offline cache of a thread that is not open", async () => {
    const newestMessages = buildNewestPage();
    const { server, restartApp } = await renderChat([...newestMessages, buildOwnMessage({ senderId: OTHER_USER_ID })]);
    await advanceTime(SAVE_DELAY_MS);
    server.setResponse(PAGE_ROUTE, { items: newestMessages, nextCursor: '2' });
    server.setResponse('GET /v1/family', buildFamily({ members: buildFamily().members.slice(0, 1) }));

    await restartApp({ url: '/alerts' });
    await advanceTime(SAVE_DELAY_MS);
    server.isReachable = false;
    await restartApp({ url: '/chat' });

    expect(screen.getByLabelText('Conversation').props.data).toHaveLength(MESSAGE_PAGE_SIZE);
  });

  test('an erased message before the newest page leaves an open thread', async () => {
    const newestMessages = buildNewestPage();
    const { server } = await renderChat([...newestMessages, buildOwnMessage({ senderId: OTHER_USER_ID })]);
    server.setResponse(PAGE_ROUTE, { items: newestMessages, nextCursor: '2' });

    await server.emitEvent({ type: 'family_updated', hasErasedContent: true });

    expect(screen.getByLabelText('Conversation').props.data).toHaveLength(MESSAGE_PAGE_SIZE);
  });

  test("an erased message leaves a closed thread's offline cache, although an invalidation follows", async () => {
    const newestMessages = buildNewestPage();
    const { server, restartApp } = await renderChat([...newestMessages, buildOwnMessage({ senderId: OTHER_USER_ID })]);
    await advanceTime(SAVE_DELAY_MS);
    await restartApp({ url: '/alerts' });
    server.setResponse(PAGE_ROUTE, { items: newestMessages, nextCursor: '2' });

    await server.emitEvent({ type: 'family_updated', hasErasedContent: true });
    await server.emitEvent({ type: 'family_updated' });
    await advanceTime(SAVE_DELAY_MS);
    server.isReachable = false;
    await restartApp({ url: '/chat' });

    expect(screen.getByLabelText('Conversation').props.data).toHaveLength(MESSAGE_PAGE_SIZE);
  });

  test('"Video call" starts a video call', async () => {
    const { server } = await renderChat([]);

    await pressButton('Video call');

    expect(server.getRequests(CALL_ROUTE)).toMatchObject([{ body: { kind: 'video' } }]);
  });

  test('"Call back" starts a call of the missed kind', async () => {
    const { server } = await renderChat([buildMessage({ kind: 'video_call', durationS: null })]);

    await pressButton('Call back');

    expect(server.getRequests(CALL_ROUTE)).toMatchObject([{ body: { kind: 'video' } }]);
  });
});

describe('typing', () => {
  test('an over-long text is kept, and cannot be sent', async () => {
    await renderChat([]);

    await fillField('Message', '🎉'.repeat(302));

    expect(screen.getByText('Too long by 2 · 302/300')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('voice', () => {
  test('releasing the record button sends the clip', async () => {
    const { server } = await renderChat([]);

    await holdRecordButton({ slideDistance: 20 });

    expect(server.getRequests(VOICE_ROUTE)).toHaveLength(1);
  });

  test('sliding left before releasing sends nothing', async () => {
    const { server } = await renderChat([]);

    await holdRecordButton({ slideDistance: 120 });

    expect(screen.queryByRole('timer')).toBeNull();
    expect(server.getRequests(VOICE_ROUTE)).toEqual([]);
  });

  test('leaving the app keeps a recording as a draft', async () => {
    const { services } = await renderChat([]);
    await pressButton('Record a voice message');
    await advanceTime(4 * SECOND_MS);

    await services.foregroundMonitor.setValue(false);

    expect(screen.getByText('Recording stopped')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Play voice message, 0:04' })).toBeOnTheScreen();
  });

  test('an SOS stops a recording, and keeps it as a draft', async () => {
    const { server } = await renderChat([]);
    server.setResponse('POST /v1/alerts/*/openings', withholdResponse);
    await pressButton('Record a voice message');
    await advanceTime(4 * SECOND_MS);

    await server.emitEvent({ type: 'alert_created', alert: buildSosAlert() });
    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Play voice message, 0:04' })).toBeOnTheScreen();
  });

  test('playing a clip stops the previous one', async () => {
    const { services } = await renderChat([
      buildMessage({ sequence: 2, kind: 'voice', mediaUrl: '/v1/media/second', durationS: 8 }),
      VOICE_MESSAGE,
    ]);
    await pressButton('Play voice message, 0:05');

    await pressButton('Play voice message, 0:08');

    expect([...services.voiceAudio.playingSources]).toMatchObject([{ uri: expect.stringContaining('second') }]);
  });
});

describe('during a minimized call', () => {
  async function renderChatDuringCall() {
    const app = await renderChat([VOICE_MESSAGE]);
    await pressButton('Voice call');
    await pressButton('Minimise call');
    return app;
  }

  test('a clip does not play', async () => {
    const { services } = await renderChatDuringCall();

    await pressButton('Play voice message, 0:05');

    expect(services.voiceAudio.playingSources.size).toBe(0);
  });

  test('a recording does not start', async () => {
    await renderChatDuringCall();

    await pressButton('Record a voice message');

    expect(screen.getByText('Finish your call to use voice messages')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send voice message' })).toBeNull();
  });
});

describe('a refused microphone', () => {
  async function refuseMicrophone() {
    const voiceAudio = createFakeVoiceAudio(createFakePermission('requestable', 'blocked'));
    const app = await renderChat([], { services: { voiceAudio } });
    await pressButton('Record a voice message');
    return app;
  }

  test('links to Settings', async () => {
    const { services } = await refuseMicrophone();

    await pressButton('Open Settings');

    expect(services.externalApps.openSettings).toHaveBeenCalled();
  });

  test('leaves text messages available', async () => {
    await refuseMicrophone();

    await fillField('Message', 'Hello');
    await pressButton('Send');

    expect(screen.getByText('10:24 · Sent')).toBeOnTheScreen();
  });
});

test('the header says when the watch goes offline', async () => {
  const { server } = await renderChat([]);

  await server.emitEvent({ type: 'device_updated', device: buildDevice({ online: false }) });

  expect(screen.getByText('Watch offline')).toBeOnTheScreen();
});

test("while the phone is offline, the header shows the age of the watch's newest report", async () => {
  const { server, services } = await renderChat([]);
  const lastSeenAt = buildInstant(-5 * MINUTE_MS);
  await server.emitEvent({ type: 'device_updated', device: buildDevice({ lastSeenAt }) });

  await services.networkMonitor.setValue(false);

  expect(screen.getByText('Last seen 5 min ago')).toBeOnTheScreen();
});
