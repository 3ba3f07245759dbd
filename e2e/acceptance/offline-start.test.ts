import { SECOND_MS } from '@family-safety/contract/time';
import { createFamilyWithWatch } from '@family-safety/server/test/scenarios';
import { expect } from '@playwright/test';
import { test } from '../fixtures/app-test';

test('the app restarts with the server unreachable and shows Home', async ({ server, openApp, advanceTime }) => {
  const { admin, watch } = await createFamilyWithWatch(server);
  await watch.reportLocation({ bat: 62 });
  const page = await openApp({ user: admin, path: '/?withoutMap' });
  await expect(page.getByText('62%')).toBeVisible();
  await advanceTime(2 * SECOND_MS);

  await page.route(`${server.url}/**`, (route) => route.abort());
  await page.routeWebSocket(/\/v1\/socket/, (socket) => socket.close());
  await page.reload();

  await expect(page.getByText('Offline · last updated')).toBeVisible();
  await expect(page.getByText('Tran home')).toBeVisible();
  await expect(page.getByText('62%')).toBeVisible();
});
