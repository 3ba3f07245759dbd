import { act, screen } from '@testing-library/react-native';
import { buildFamily } from '../../../test/factories';
import { SERVER_URL } from '../../../test/fake-services';
import { renderApp, SESSION_TOKEN } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';
import { DownloadError } from '../../platform/archive-sharing';

async function openExportSheet() {
  const { services } = await renderApp({ url: '/settings' });
  await pressButton(/^Export family data/);
  return services;
}

async function startEndlessDownload() {
  const { archiveSharing } = await openExportSheet();
  archiveSharing.downloadArchive.mockReturnValue(new Promise(() => undefined));
  await pressButton('Download');
  return archiveSharing.downloadArchive.mock.lastCall[0];
}

test('a member sees no export', async () => {
  await renderApp({ url: '/settings', responses: { 'GET /v1/family': buildFamily({ role: 'member' }) } });

  expect(screen.getByRole('button', { name: /^Delete account/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Export family data/ })).toBeNull();
});

test('the credential is in a header and not in the URL', async () => {
  expect(await startEndlessDownload()).toMatchObject({
    url: `${SERVER_URL}/v1/family/export`,
    headers: { Authorization: `Bearer ${SESSION_TOKEN}` },
  });
});

test('a download shows how much has arrived', async () => {
  const { onProgress } = await startEndlessDownload();

  act(() => onProgress(12_300_000));

  expect(screen.getByText(/^12\.3 MB so far/)).toBeOnTheScreen();
});

test('Cancel aborts the download', async () => {
  const { signal } = await startEndlessDownload();

  await pressButton('Cancel');

  expect(signal.aborted).toBe(true);
});

test('a finished download opens the share sheet', async () => {
  const { archiveSharing } = await openExportSheet();

  await pressButton('Download');

  expect(archiveSharing.shareArchive).toHaveBeenCalledWith('file:///cache/archive.zip');
});

test('the archive is kept until Done', async () => {
  const { archiveSharing } = await openExportSheet();
  await pressButton('Download');
  expect(archiveSharing.deleteArchives).not.toHaveBeenCalled();

  await pressButton('Done');

  expect(archiveSharing.deleteArchives).toHaveBeenCalled();
});

test.each([
  [null, /download didn't finish/],
  [429, /Wait a minute/],
])('a download that fails with the status %j names the cause', async (httpStatus, expectedText) => {
  const { archiveSharing } = await openExportSheet();
  archiveSharing.downloadArchive.mockRejectedValue(new DownloadError(httpStatus));

  await pressButton('Download');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('an offline phone cannot start a download', async () => {
  const { networkMonitor } = await openExportSheet();

  await networkMonitor.setValue(false);

  expect(screen.getByRole('button', { name: 'Download' })).toBeDisabled();
});
