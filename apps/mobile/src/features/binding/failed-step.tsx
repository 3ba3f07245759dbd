import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, type ReactNode } from 'react';
import { Banner } from '../../design/banner';
import { Button } from '../../design/button';
import { WatchIllustration } from '../../design/illustrations/watch-illustration';
import { ListCard } from '../../design/list-card';
import { ListRow } from '../../design/list-row';
import { StatusLine } from '../../design/status-line';
import { darkColors } from '../../design/tokens';
import { ErrorBanner } from '../../errors/error-banner';
import { ChildAvatar } from '../devices/child-avatar';
import type { DeviceProps } from '../devices/device-route';
import { useMediaSource } from '../media/use-media-source';
import { useBindFlow } from './bind-flow';
import { buildBindFormValues } from './bind-form';
import { BindStep } from './bind-step';
import { describeBindFailure } from './describe-bind-request';

export function FailedStep({ device }: DeviceProps): ReactNode {
  const { form, imeiPath, imeiErrorMessage, photo, setPhoto, deleteRequest, requestDeletion } = useBindFlow();
  const { imei, childName, photoUrl, replacesDeviceId } = device;
  const { icon: Icon, title, advice } = describeBindFailure(device);
  const savedPhotoSource = useMediaSource(photoUrl);

  // The flow starts without a photo when this request is opened from Home.
  useEffect(() => {
    if (!photo && savedPhotoSource) setPhoto({ source: savedPhotoSource });
  }, [photo, savedPhotoSource, setPhoto]);

  function retryRequest(): void {
    form.reset(buildBindFormValues(device));
    form.submit();
  }

  function editRequest(): void {
    form.reset(buildBindFormValues(device));
    router.replace(imeiPath);
  }

  return (
    <BindStep
      stepNumber={3}
      device={device}
      illustration={
        <WatchIllustration tone="warning">
          <Icon size={44} color={darkColors.warning} />
        </WatchIllustration>
      }
      title={title}
      message={advice}
      footer={
        <>
          <ErrorBanner error={requestDeletion.error ?? form.submitError} />
          {imeiErrorMessage !== undefined && <Banner tone="danger" icon={CircleAlert} message={imeiErrorMessage} />}
          <Button label="Try again" onPress={retryRequest} />
          <Button variant="secondary" label="Cancel" onPress={() => void deleteRequest(device)} />
        </>
      }
    >
      <ListCard>
        <ListRow
          leading={<ChildAvatar device={device} size={40} />}
          title={replacesDeviceId === null ? `Check ${childName}'s details` : "Check the new watch's details"}
          subtitle={`IMEI ${imei}`}
          onPress={editRequest}
        />
      </ListCard>
      {replacesDeviceId !== null && (
        <StatusLine
          icon={ShieldCheck}
          tone="success"
          text={`Nothing changed for ${childName}'s current watch`}
          isCentered
        />
      )}
    </BindStep>
  );
}
