import { createNativeRtc } from './native-rtc';

const REMOTE_TRACK = { kind: 'video', enabled: true };

function createRtc() {
  const nativeCalls = [];

  class MediaStream {
    constructor(tracks) {
      this.getTracks = () => tracks;
    }
    toURL = () => 'stream-url';
    release = () => nativeCalls.push('releaseStream');
  }

  class RTCPeerConnection {
    constructor({ iceServers }) {
      for (const server of iceServers) delete server.urls;
    }
    addEventListener = (_type, listener) => listener({ track: REMOTE_TRACK });
    getReceivers = () => [{ track: REMOTE_TRACK }];
    close() {
      nativeCalls.push('closeConnection');
    }
  }

  const mediaDevices = { getUserMedia: async () => new MediaStream([{ kind: 'video' }]) };
  return { nativeCalls, rtc: createNativeRtc({ mediaDevices, MediaStream, RTCPeerConnection }) };
}

test('a received video track has a stream URL', () => {
  const { rtc } = createRtc();

  rtc.createPeerConnection([]);

  expect(rtc.getStreamUrl(REMOTE_TRACK)).toBe('stream-url');
});

test("a received track's stream is released before its connection closes", () => {
  const { rtc, nativeCalls } = createRtc();

  rtc.createPeerConnection([]).close();

  expect(nativeCalls).toEqual(['releaseStream', 'closeConnection']);
});

test('releasing a camera track releases its native stream', async () => {
  const { rtc, nativeCalls } = createRtc();

  rtc.releaseTrack(await rtc.openCamera('user'));

  expect(nativeCalls).toEqual(['releaseStream']);
});

test("creating a connection does not modify the caller's iceServers", () => {
  const iceServers = [{ urls: ['turn:localhost'], username: 'username', credential: 'credential' }];

  createRtc().rtc.createPeerConnection(iceServers);

  expect(iceServers[0].urls).toEqual(['turn:localhost']);
});
