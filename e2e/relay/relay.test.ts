import { MINUTE_MS } from '@family-safety/contract/time';
import { TURN_CREDENTIAL_LIFETIME_MS } from '@family-safety/server/features/calls/ice-servers';
import { expect } from '@playwright/test';
import { test as callTest, pressButtons, startVideoCall } from '../fixtures/call-test';
import { startCoturn } from '../fixtures/coturn';
import {
  expectIncomingMedia,
  expectMediaStopped,
  readStatistics,
  reportConnectionState,
} from '../fixtures/media-probe';

const STUN_UNAUTHORIZED = 401;

// coturn checks a credential's expiry against the real time. The server's clock starts `clockLagMs` before that.
const test = callTest.extend<{ clockLagMs: number }>({
  clockLagMs: [0, { option: true }],

  serverOptions: async ({ clockLagMs }, provide, testInfo) => {
    const coturn = await startCoturn(testInfo);
    await provide({ startTime: new Date(Date.now() - clockLagMs), environment: coturn.environment });
    await coturn.stop();
  },
});

test.use({ iceTransportPolicy: 'relay' });

test('a relayed call carries audio and video both ways, and stops every track when it ends', async ({ peers }) => {
  await startVideoCall(peers);

  await Promise.all(peers.probes.map(expectIncomingMedia));
  for (const probe of peers.probes) expect(await readStatistics(probe)).toMatchObject({ candidateType: 'relay' });

  await pressButtons(peers.phone, 'End');

  await Promise.all(peers.probes.map(expectMediaStopped));
});

test('a relayed call from the watch carries audio and video both ways', async ({ peers: { phone, face, probes } }) => {
  await pressButtons(face, 'Menu', 'Call family', 'Video call');
  await pressButtons(phone, 'Answer');

  await Promise.all(probes.map(expectIncomingMedia));
});

test('an ICE restart during a server restart moves the media to new candidates', async ({ server, peers }) => {
  const [phoneProbe] = peers.probes;
  await startVideoCall(peers);
  await expectIncomingMedia(phoneProbe);
  const { iceUsernameFragment } = await readStatistics(phoneProbe);

  await Promise.all([server.restart(), reportConnectionState(phoneProbe, 'disconnected')]);

  await expect.poll(() => readStatistics(phoneProbe)).not.toMatchObject({ iceUsernameFragment });
  await reportConnectionState(phoneProbe, 'connected');
  await Promise.all(peers.probes.map(expectIncomingMedia));
});

test.describe('with expired credentials', () => {
  test.use({ clockLagMs: TURN_CREDENTIAL_LIFETIME_MS + MINUTE_MS });

  test('the relay refuses both peers', async ({ peers }) => {
    await startVideoCall(peers);

    for (const probe of peers.probes) {
      await expect.poll(() => probe.evaluate(({ iceErrorCodes }) => iceErrorCodes)).toContain(STUN_UNAUTHORIZED);
      expect(await readStatistics(probe)).toMatchObject({ audioEnergy: 0, decodedFrameCount: 0 });
    }
    await expect(peers.phone.getByText('Connecting…')).toBeVisible();
  });
});
