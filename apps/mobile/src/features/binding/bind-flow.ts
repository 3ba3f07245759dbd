import type { Device } from '@family-safety/contract/devices';
import { router, useNavigation, useNavigationContainerRef } from 'expo-router';
import { createContext, use } from 'react';
import { useWatch } from 'react-hook-form';
import { useLocaleSettings } from '../../formatting/use-locale-settings';
import { useValidatedForm, type ValidatedForm } from '../../forms/use-validated-form';
import { useAppDispatch } from '../../store/hooks';
import { useDeleteDeviceMutation } from '../devices/devices.api';
import { addCachedDevice } from '../devices/devices.events';
import {
  createBindFormSchema,
  EMPTY_BIND_FORM,
  needsSimNumber,
  type BindFormOutput,
  type BindFormValues,
} from './bind-form';
import { useListWatchGatewaysQuery, useRequestBindingMutation, useRequestReplacementMutation } from './binding.api';
import { useBindPhoto, type BindPhoto } from './use-bind-photo';

export type DetailsPath = '/bind/sim' | '/bind/child';

/** The state that the steps share. It lives in their layout, so that going back and forth loses no input. */
interface BindFlow extends BindPhoto {
  form: ValidatedForm<BindFormValues, BindFormOutput>;
  isReplacement: boolean;
  hasSmsSetup: boolean;
  /** The IMEI is the first step, unless there is a kind of watch to choose. */
  imeiPath: '/bind' | '/bind/imei';
  /** Undefined if that step is the last one before the request. */
  pathAfterImei: DetailsPath | undefined;
  pathAfterSim: DetailsPath | undefined;
  imeiErrorMessage: string | undefined;
  /** Cancels a pending request or removes a failed one, then returns to Home. */
  deleteRequest: (device: Device) => Promise<void>;
  requestDeletion: { isLoading: boolean; isSuccess: boolean; error?: unknown };
}

export const BindFlowContext = createContext<BindFlow | null>(null);

export function useBindFlow(): BindFlow {
  const bindFlow = use(BindFlowContext);
  if (!bindFlow) throw new Error('useBindFlow requires a BindFlowContext ancestor');
  return bindFlow;
}

export function useBindFlowState(): BindFlow {
  const dispatch = useAppDispatch();
  const rootNavigation = useNavigationContainerRef();
  // The user can leave the flow during a request, whose response then must not navigate.
  const flowNavigation = useNavigation();
  const { timeZone, regionCode } = useLocaleSettings();
  const { data: gateways = [] } = useListWatchGatewaysQuery();
  const [requestReplacement] = useRequestReplacementMutation();
  const [requestBinding] = useRequestBindingMutation();
  const [deleteDevice, requestDeletion] = useDeleteDeviceMutation();
  const bindPhoto = useBindPhoto();

  function postRequest({ replacesDeviceId, childName, birthDate, ...watch }: BindFormOutput): Promise<Device> {
    if (replacesDeviceId !== null) return requestReplacement({ ...watch, deviceId: replacesDeviceId }).unwrap();
    return requestBinding({ ...watch, childName, birthDate, timeZone }).unwrap();
  }

  async function sendRequest(values: BindFormOutput): Promise<void> {
    // A new request deletes the failed one with its photo, so the photo is loaded first.
    const photo = await bindPhoto.loadPhoto();
    const device = await postRequest(values);
    dispatch(addCachedDevice(device));
    bindPhoto.uploadPhoto(device.id, photo);
    if (!flowNavigation.isFocused()) return;
    // The status replaces every earlier step, so that going back from it leads to Home.
    rootNavigation.reset({ routes: [{ name: '[deviceId]', params: { deviceId: device.id } }] });
  }

  async function deleteRequest(device: Device): Promise<void> {
    const { error } = await deleteDevice(device.id);
    if (!error && flowNavigation.isFocused()) router.dismissTo('/');
  }

  const form = useValidatedForm({
    schema: createBindFormSchema(regionCode),
    defaultValues: EMPTY_BIND_FORM,
    errorFields: { imei_already_bound: 'imei', bind_in_progress: 'imei' },
    onSubmit: sendRequest,
  });

  // `formState.errors` is kept current only once it has been read, so a step that mounts later would get stale errors.
  const imeiErrorMessage = form.formState.errors.imei?.message;

  const [protocol, replacesDeviceId] = useWatch({ control: form.control, name: ['protocol', 'replacesDeviceId'] });
  const isReplacement = replacesDeviceId !== null;
  const hasSmsSetup = needsSimNumber({ protocol });
  const pathAfterSim = isReplacement ? undefined : '/bind/child';

  return {
    ...bindPhoto,
    form,
    isReplacement,
    hasSmsSetup,
    imeiPath: gateways.length === 0 ? '/bind' : '/bind/imei',
    pathAfterImei: hasSmsSetup ? '/bind/sim' : pathAfterSim,
    pathAfterSim,
    imeiErrorMessage,
    deleteRequest,
    requestDeletion,
  };
}
