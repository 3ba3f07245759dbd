import { expect } from '@playwright/test';
import { pressButtons, startVideoCall, test } from '../fixtures/call-test';
import { expectIncomingMedia, expectMediaStopped } from '../fixtures/media-probe';

test('a call to the watch carries audio and video both ways, and stops every track when it ends', async ({ peers }) => {
  await startVideoCall(peers);

  await expect(peers.phone.getByRole('timer')).toBeVisible();
  await Promise.all(peers.probes.map(expectIncomingMedia));

  await pressButtons(peers.phone, 'End');

  await Promise.all(peers.probes.map(expectMediaStopped));
});

test('a call from the watch carries audio and video both ways, and stops every track when it ends', async ({
  peers: { phone, face, probes },
}) => {
  await pressButtons(face, 'Menu', 'Call family', 'Video call');
  await pressButtons(phone, 'Answer');

  await expect(phone.getByRole('img', { name: 'Video of Mai' })).toBeVisible();
  await Promise.all(probes.map(expectIncomingMedia));

  await pressButtons(face, 'End');

  await expect(phone.getByText('Call ended')).toBeVisible();
  await Promise.all(probes.map(expectMediaStopped));
});
