import { DeviceInputSchema, type Device } from '@family-safety/contract/devices';
import { router, useNavigationContainerRef } from 'expo-router';
import { createContext, use } from 'react';
import * as v from 'valibot';
import { useLocaleSettings } from '../../formatting/use-locale-settings';
import { useValidatedForm, type ValidatedForm } from '../../forms/use-validated-form';
import { useAppDispatch } from '../../store/hooks';
import { useDeleteDeviceMutation, useRequestBindingMutation } from '../devices/devices.api';
import { addCachedDevice } from '../devices/devices.events';
import { useBindPhoto, type BindPhoto } from './use-bind-photo';

const BindFormSchema = v.pick(DeviceInputSchema, ['imei', 'childName', 'birthDate']);
type BindFormValues = v.InferOutput<typeof BindFormSchema>;

/** The state that the steps share. It lives in their layout, so that going back and forth loses no input. */
interface BindFlow extends BindPhoto {
  form: ValidatedForm<BindFormValues, BindFormValues>;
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
  const navigation = useNavigationContainerRef();
  const { timeZone } = useLocaleSettings();
  const [requestBinding] = useRequestBindingMutation();
  const [deleteDevice, requestDeletion] = useDeleteDeviceMutation();
  const bindPhoto = useBindPhoto();

  async function sendRequest(values: BindFormValues): Promise<void> {
    // A new request deletes the failed one with its photo, so the photo is loaded first.
    const photo = await bindPhoto.loadPhoto();
    const device = await requestBinding({ ...values, timeZone }).unwrap();
    dispatch(addCachedDevice(device));
    bindPhoto.uploadPhoto(device.id, photo);
    // The status replaces every earlier step, so that going back from it leads to Home.
    navigation.reset({ routes: [{ name: '[deviceId]', params: { deviceId: device.id } }] });
  }

  async function deleteRequest(device: Device): Promise<void> {
    const { error } = await deleteDevice(device.id);
    if (!error) router.dismissTo('/');
  }

  const form = useValidatedForm({
    schema: BindFormSchema,
    defaultValues: { imei: '', childName: '', birthDate: '' },
    errorFields: { imei_already_bound: 'imei', bind_in_progress: 'imei' },
    onSubmit: sendRequest,
  });

  // `formState.errors` is kept current only once it has been read, so a step that mounts later would get stale errors.
  const imeiErrorMessage = form.formState.errors.imei?.message;

  return { ...bindPhoto, form, imeiErrorMessage, deleteRequest, requestDeletion };
}
