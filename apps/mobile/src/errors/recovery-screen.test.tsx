import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../test/advance-time';
import { USER_ID } from '../../test/factories';
import { LOCALE_SETTINGS } from '../../test/fake-services';
import { renderApp } from '../../test/render-app';
import { pressButton } from '../../test/user-actions';
import { SAVE_DELAY_MS } from '../store/offline-cache.listeners';

const renderError = new Error('Locale unavailable');

/** Fills the offline cache, then opens a sheet that throws `renderError`. */
async function renderFailedApp({ hasNetwork = true } = {}) {
  const getLocaleSettings = jest.fn(() => LOCALE_SETTINGS);
  const app = await renderApp({ url: '/settings', services: { getLocaleSettings } });
  await advanceTime(SAVE_DELAY_MS);
  app.server.isReachable = hasNetwork;
  await app.services.networkMonitor.setValue(hasNetwork);

  const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  getLocaleSettings.mockImplementation(() => {
    throw renderError;
  });
  await pressButton(/^Export family data/);
  getLocaleSettings.mockImplementation(() => LOCALE_SETTINGS);
  logError.mockRestore();
  return app;
}

test('a render error is reported once', async () => {
  const { services } = await renderFailedApp();

  expect(services.errorReporter.reportError.mock.calls).toEqual([[renderError]]);
});

test('reloading opens Home instead of the screen that failed', async () => {
  await renderFailedApp();

  await pressButton('Reload the app');

  expect(screen).toHavePathname('/');
  expect(screen.getByRole('heading', { name: 'Tran home' })).toBeOnTheScreen();
});

test.each([
  [true, false],
  [false, true],
])('with hasNetwork=%s, the stored responses survive a reload: %s', async (hasNetwork, isCacheKept) => {
  const { server } = await renderFailedApp({ hasNetwork });
  server.isReachable = false;

  await pressButton('Reload the app');

  expect(screen.queryByText('Tran home') !== null).toBe(isCacheKept);
});

test("the error reporter gets the signed-in user's id", async () => {
  const { services } = await renderApp();

  expect(services.errorReporter.setUserId).toHaveBeenLastCalledWith(USER_ID);
});
