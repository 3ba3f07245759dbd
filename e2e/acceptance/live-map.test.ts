import { buildPosition } from '@family-safety/server/test/factories';
import { bindWatch, createFamilyWithWatch } from '@family-safety/server/test/scenarios';
import { expect, type Locator } from '@playwright/test';
import { test } from '../fixtures/app-test';

function getBottomEdge(marker: Locator) {
  return marker.evaluate((element) => element.getBoundingClientRect().bottom);
}

test("a report moves the child's marker", async ({ server, openApp }) => {
  const mai = await createFamilyWithWatch(server);
  const bao = await bindWatch(server, mai.admin, { childName: 'Bảo' });
  await mai.watch.reportLocation(buildPosition(0));
  await bao.watch.reportLocation(buildPosition(-100));
  const page = await openApp({ user: mai.admin, path: `/map?deviceId=${mai.deviceId}` });
  const getOffsetNorthOfMai = async () =>
    (await getBottomEdge(page.getByLabel("Mai's location"))) - (await getBottomEdge(page.getByLabel("Bảo's location")));
  await expect.poll(getOffsetNorthOfMai).toBeLessThan(-20);

  await bao.watch.reportLocation(buildPosition(100));

  await expect.poll(getOffsetNorthOfMai).toBeGreaterThan(20);
});

test('"Refresh location" reaches the watch and shows its answer', async ({ server, openApp }) => {
  const { admin, watch } = await createFamilyWithWatch(server);
  await watch.reportLocation({ src: 'wifi', acc: 80 });
  const page = await openApp({ user: admin, path: '/map' });

  await page.getByRole('button', { name: 'Refresh location' }).click();
  const command = await watch.takeCommand('locate');
  await watch.reportLocation({ src: 'gps', acc: 8 });
  watch.client.answerCommand(command.id, true);

  await expect(page.getByText('Location updated')).toBeVisible();
  await expect(page.getByText('GPS · within 8 m')).toBeVisible();
});
