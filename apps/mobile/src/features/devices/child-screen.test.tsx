import type { Device } from '@family-safety/contract/devices';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';
import { buildDevice, buildFamily, buildId, DEVICE_ID } from '../../../test/factories';
import { fakePhotoPicker, PICKED_PHOTO } from '../../../test/fake-photo-picker';
import { respondWithError } from '../../../test/fake-server';
import { renderApp } from '../../../test/render-app';
import { fillField, pressButton } from '../../../test/user-actions';

const CHILD_URL = `/devices/${DEVICE_ID}`;
const UPDATE_ROUTE = `PATCH /v1/devices/${DEVICE_ID}`;
const SET_PHOTO_ROUTE = `PUT /v1/devices/${DEVICE_ID}/photo`;
const DELETE_PHOTO_ROUTE = `DELETE /v1/devices/${DEVICE_ID}/photo`;

describe("the child's page", () => {
  test("opens from Home with the child's age and the watch's details", async () => {
    await renderApp();

    await pressButton(/Mai is near Lotus Town/);

    expect(screen.getByText('8 years old')).toBeOnTheScreen();
    expect(screen.getByLabelText('IMEI, 861247000000175')).toBeOnTheScreen();
  });

  test("the location opens the existing Map tab at the child's watch", async () => {
    await renderApp({ url: CHILD_URL, services: { map: null } });

    await pressButton(/Mai is near Lotus Town/);

    expect(screen).toHavePathnameWithParams(`/map?deviceId=${DEVICE_ID}`);
    expect(router.canDismiss()).toBe(false);
  });

  test('a member has no Edit button', async () => {
    await renderApp({ url: CHILD_URL, responses: { 'GET /v1/family': buildFamily({ role: 'member' }) } });

    expect(screen.getByRole('heading', { name: 'Mai' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit child' })).not.toBeOnTheScreen();
  });
});

describe('editing the child', () => {
  async function renderEditor(deviceOverrides: Partial<Device> = {}, photoPicker = fakePhotoPicker) {
    const device = buildDevice(deviceOverrides);
    const app = await renderApp({
      url: CHILD_URL,
      responses: {
        'GET /v1/devices': { items: [device] },
        [UPDATE_ROUTE]: device,
        [SET_PHOTO_ROUTE]: device,
        [DELETE_PHOTO_ROUTE]: null,
      },
      services: { photoPicker },
    });
    await pressButton('Edit child');
    return app;
  }

  test("a saved name appears on the child's page", async () => {
    const { server } = await renderEditor();
    server.setResponse('GET /v1/devices', { items: [buildDevice({ childName: 'Mai Anh' })] });

    await fillField('Name', ' Mai  Anh ');
    await pressButton('Save');

    expect(server.getRequests(UPDATE_ROUTE)).toMatchObject([{ body: { childName: 'Mai Anh' } }]);
    expect(screen.getByRole('heading', { name: 'Mai Anh' })).toBeOnTheScreen();
  });

  test.each([
    { typedText: '090 123-4567', expectedSimNumber: '+84901234567' },
    { typedText: ' ', expectedSimNumber: null },
  ])('the SIM number "$typedText" is saved as $expectedSimNumber', async ({ typedText, expectedSimNumber }) => {
    const { server } = await renderEditor({ simNumber: '+84907654321' });

    await fillField('SIM number (optional)', typedText);
    await pressButton('Save');

    expect(server.getRequests(UPDATE_ROUTE)).toMatchObject([{ body: { simNumber: expectedSimNumber } }]);
  });

  test('an incomplete SIM number is refused without a request', async () => {
    const { server } = await renderEditor();

    await fillField('SIM number (optional)', '090');
    await pressButton('Save');

    expect(screen.getByText(/Enter a full phone number/)).toBeOnTheScreen();
    expect(server.getRequests(UPDATE_ROUTE)).toEqual([]);
  });

  test('a time zone is found by its country and saved', async () => {
    const { server } = await renderEditor();

    await pressButton(/^Time zone/);
    await fillField('Search time zones', 'japan');
    await pressButton(/^Tokyo, Japan/);
    await pressButton('Save');

    expect(server.getRequests(UPDATE_ROUTE)).toMatchObject([{ body: { timeZone: 'Asia/Tokyo' } }]);
  });

  test('a new photo is uploaded on Save', async () => {
    const { server } = await renderEditor();

    await pressButton('Add a photo');
    await pressButton('Save');

    expect(server.getRequests(SET_PHOTO_ROUTE).map(({ body }) => body)).toEqual([PICKED_PHOTO.bytes]);
  });

  test('a removed photo is deleted on Save', async () => {
    const { server } = await renderEditor({ photoUrl: `/v1/media/${buildId(1)}` });

    await pressButton('Remove photo');
    await pressButton('Save');

    expect(server.getRequests(DELETE_PHOTO_ROUTE)).toHaveLength(1);
  });

  test('a failed upload is shown, and the form keeps the photo', async () => {
    const { server } = await renderEditor();
    server.setResponse(SET_PHOTO_ROUTE, respondWithError('media_quota_reached'));

    await pressButton('Add a photo');
    await pressButton('Save');

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
  });

  test('a photo that the phone cannot open is reported', async () => {
    await renderEditor({}, { pickPhoto: () => Promise.reject(new Error('Image decoding failed')) });

    await pressButton('Add a photo');

    expect(screen.getByText(/couldn't open that photo/)).toBeOnTheScreen();
  });

  test('leaving with an unsaved photo asks first', async () => {
    await renderEditor();
    await pressButton('Add a photo');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
