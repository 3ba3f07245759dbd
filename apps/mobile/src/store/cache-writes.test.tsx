import type { Device } from '@family-safety/contract/devices';
import { advanceTime } from '../../test/advance-time';
import { buildDevice } from '../../test/factories';
import { deferResponse, FakeServer } from '../../test/fake-server';
import { createFakeServices, SERVER_URL } from '../../test/fake-services';
import { devicesApi } from '../features/devices/devices.api';
import { updateCachedData } from './cache-writes';
import { sessionRestored } from './session.slice';
import { createStore } from './store';

test("the store's subscribers never see a pending response without the change", async () => {
  // The store notifies its subscribers in a microtask.
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  const server = new FakeServer({});
  const sendResponse = deferResponse(server, 'GET /v1/devices');
  const store = createStore(createFakeServices(server));
  store.dispatch(sessionRestored({ serverUrl: SERVER_URL, credentials: { token: 'token', userId: 'user' } }));
  const endpoint = devicesApi.endpoints.listDevices;
  const seenBatteryPcts: unknown[] = [];
  store.subscribe(() => seenBatteryPcts.push(endpoint.select()(store.getState()).data?.[0]?.batteryPct));
  void store.dispatch(endpoint.initiate());
  await advanceTime();

  store.dispatch(
    updateCachedData({ endpoint, argument: undefined, tag: 'Devices' }, (devices: Device[]) =>
      devices.map((device) => ({ ...device, batteryPct: 79 })),
    ),
  );
  await sendResponse({ items: [buildDevice({ batteryPct: 80 })] });

  expect(new Set(seenBatteryPcts)).toEqual(new Set([undefined, 79]));
});
