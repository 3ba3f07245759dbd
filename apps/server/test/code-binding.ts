import type { Device } from '@family-safety/contract/devices';
import { buildDeviceInput } from './factories';
import { findFreePort } from './find-free-port';
import { createFamilyAdmin, type FamilyWithWatch } from './scenarios';
import { startSecretlessGateway } from './secretless-watch';
import { startTestServer } from './test-server';

export type AdminDevice = Pick<FamilyWithWatch, 'admin' | 'devicePath'>;

export function postCode({ admin, devicePath }: AdminDevice, code: string) {
  return admin.request<Device>('POST', `${devicePath}/bind-code`, { code });
}

/** Starts a server and a second process's gateway, and returns them with the steps of a binding by code. */
export async function startCodeBindingServers() {
  const gatewayPort = await findFreePort();
  const server = await startTestServer({
    environment: { SETRACKER_PORT: String(gatewayPort), PUBLIC_URL: 'http://family.example.org:8080' },
  });
  const gateway = await startSecretlessGateway(server);

  async function requestBinding(imei = buildDeviceInput().imei) {
    const admin = await createFamilyAdmin(server);
    const { id } = await admin.post<Device>('/v1/devices', buildDeviceInput({ imei, protocol: 'setracker' }));
    return { admin, imei, devicePath: `/v1/devices/${id}` };
  }

  async function receiveCode(imei?: string) {
    const request = await requestBinding(imei);
    const watch = await gateway.connectWatch(request.imei);
    const { id: commandId, code } = await watch.takeBindCommand();
    return { ...request, watch, commandId, code, incorrectCode: code === '000000' ? '000001' : '000000' };
  }

  async function bindByCode() {
    const request = await receiveCode();
    await postCode(request, request.code);
    await request.watch.downlinks.take((downlink) => 'isBound' in downlink && downlink.isBound);
    return request;
  }

  async function stopServers() {
    await gateway.stop();
    await server.stop();
  }

  return { server, gateway, gatewayPort, requestBinding, receiveCode, bindByCode, stopServers };
}
