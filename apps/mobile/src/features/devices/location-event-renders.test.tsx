import type { Device } from '@family-safety/contract/devices';
import { SECOND_MS } from '@family-safety/contract/time';
import { screen } from 'expo-router/testing-library';
import type { ComponentType } from 'react';
import { advanceTime } from '../../../test/advance-time';
import { buildZoneAlert } from '../../../test/alert-factory';
import { placeCall } from '../../../test/call-scenarios';
import { buildCurrentZone, buildDevice, buildId, buildInstant, buildLocation } from '../../../test/factories';
import { buildMessage } from '../../../test/message-factory';
import { renderApp, type RenderAppOptions } from '../../../test/render-app';
import { trackOwnRender, trackRenders } from '../../../test/render-tracker';
import { LIST_ROUTE, OPENED_SOS } from '../../../test/sos-scenarios';
import { LargeHeader } from '../../design/headers';
import { FamilyLayout } from '../../navigation/family-layout';
import { RootLayout } from '../../navigation/root-layout';
import { TabsLayout } from '../../navigation/tabs-layout';
import { SettingsScreen } from '../account/settings-screen';
import { AlertsScreen } from '../alerts/alerts-screen';
import { CallScreen } from '../calls/call-screen';
import { ChatTabScreen } from '../chat/chat-tab-screen';
import { ThreadScreen } from '../chat/thread-screen';
import { HomeScreen } from '../home/home-screen';
import { LocationCard } from '../home/location-card';
import { ChildPin } from '../locations/map-pin';
import { MapScreen } from '../locations/map-screen';
import { MapSheet } from '../locations/map-sheet';
import { MapTabHeader } from '../locations/map-tab-header';
import { SosBanner } from '../sos/sos-banner';
import { SosLayer } from '../sos/sos-layer';

/** The Map tab selects Mai, the first child. */
const MAI = buildDevice();
const BAO = buildDevice({ id: buildId(2), childName: 'Bảo' });

/** A tab is mounted at its first visit, and then stays mounted. */
async function renderAllTabs(devices: Device[], responses: RenderAppOptions['responses'] = {}) {
  const { server, user } = await renderApp({
    responses: {
      'GET /v1/devices': { items: devices },
      'GET /v1/alerts': { items: [buildZoneAlert()], nextCursor: null },
      'GET /v1/devices/*/messages': { items: [buildMessage()], nextCursor: null },
      ...responses,
    },
  });
  for (const name of ['Chat', 'Alerts', 'Settings', 'Map']) {
    await user.press(screen.getByRole('tab', { name }));
    await advanceTime();
  }
  await advanceTime(SECOND_MS);
  return server;
}

function buildLocationEvent(device: Device) {
  const recordedAt = buildInstant(SECOND_MS);
  const lastLocation = buildLocation({ deviceId: device.id, lat: 10.8, recordedAt });
  return {
    type: 'device_updated',
    device: {
      ...device,
      lastLocation,
      lastSeenAt: recordedAt,
      currentZone: buildCurrentZone(),
      batteryPct: 61,
      isCharging: true,
    },
  } as const;
}

function getDeviceElement(tabScreen: ComponentType, component: ComponentType<never>, device: Device) {
  return screen
    .UNSAFE_getByType(tabScreen)
    .find(({ type, props }) => type === component && props.device.id === device.id);
}

describe('a location event', () => {
  test('renders no layout', async () => {
    const server = await renderAllTabs([MAI, BAO]);
    const layouts = [RootLayout, FamilyLayout, SosLayer, TabsLayout].map((layout) => ({
      name: layout.name,
      hasRendered: trackOwnRender(screen.UNSAFE_getByType(layout)),
    }));

    await server.emitEvent(buildLocationEvent(MAI));

    expect(layouts.filter(({ hasRendered }) => hasRendered())).toEqual([]);
  });

  test.each([
    ["the Chat tab's list", ChatTabScreen, [MAI, BAO]],
    ["the Chat tab's thread of an only child", ChatTabScreen, [MAI]],
    ['the Alerts tab', AlertsScreen, [MAI, BAO]],
    ['the Settings tab', SettingsScreen, [MAI, BAO]],
    ["the Map tab's header", MapTabHeader, [MAI, BAO]],
  ])('does not render %s', async (_description, component, devices) => {
    const server = await renderAllTabs(devices);
    const countRenders = trackRenders(screen.UNSAFE_getByType(component));

    await server.emitEvent(buildLocationEvent(MAI));

    expect(countRenders()).toBe(0);
  });

  test("does not render Home's header", async () => {
    const server = await renderAllTabs([MAI, BAO]);
    const countRenders = trackRenders(screen.UNSAFE_getByType(HomeScreen).findByType(LargeHeader));

    await server.emitEvent(buildLocationEvent(MAI));

    expect(countRenders()).toBe(0);
  });

  test("does not render the watch's open thread", async () => {
    const responses = { 'GET /v1/devices/*/messages': { items: [buildMessage()], nextCursor: null } };
    const { server } = await renderApp({ url: `/chat/${MAI.id}`, responses });
    await advanceTime(SECOND_MS);
    const countRenders = trackRenders(screen.UNSAFE_getByType(ThreadScreen));

    await server.emitEvent(buildLocationEvent(MAI));

    expect(countRenders()).toBe(0);
  });

  test("does not render the watch's call", async () => {
    const { server } = await placeCall({ responses: { 'GET /v1/devices': { items: [MAI] } } });
    const countRenders = trackRenders(screen.UNSAFE_getByType(CallScreen));

    await server.emitEvent(buildLocationEvent(MAI));

    expect(countRenders()).toBe(0);
  });

  test("does not render the banner of another watch's SOS", async () => {
    const server = await renderAllTabs([MAI, BAO], { [LIST_ROUTE]: { items: [OPENED_SOS] } });
    const countRenders = trackRenders(screen.UNSAFE_getByType(SosBanner));

    await server.emitEvent(buildLocationEvent(BAO));

    expect(countRenders()).toBe(0);
  });
});

describe('a location event of an unselected watch', () => {
  test("does not render the selected watch's sheet", async () => {
    const server = await renderAllTabs([MAI, BAO]);
    const countRenders = trackRenders(screen.UNSAFE_getByType(MapSheet));

    await server.emitEvent(buildLocationEvent(BAO));

    expect(countRenders()).toBe(0);
  });

  test('renders nothing in the app but its card and marker', async () => {
    const server = await renderAllTabs([MAI, BAO]);
    const countAppRenders = trackRenders(screen.UNSAFE_root);
    const countCardRenders = trackRenders(getDeviceElement(HomeScreen, LocationCard, BAO).parent);
    const countMarkerRenders = trackRenders(getDeviceElement(MapScreen, ChildPin, BAO).parent);

    await server.emitEvent(buildLocationEvent(BAO));

    expect(countMarkerRenders()).toBeGreaterThan(0);
    expect(countAppRenders()).toBe(countCardRenders() + countMarkerRenders());
  });
});
