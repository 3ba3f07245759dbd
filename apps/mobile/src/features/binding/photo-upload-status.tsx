import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { Banner } from '../../design/banner';
import { ScrollTarget } from '../../design/scroll-target';
import { StatusLine } from '../../design/status-line';
import { describeError } from '../../errors/describe-error';
import type { DeviceProps } from '../devices/device-route';
import { useBindFlow } from './bind-flow';

export function PhotoUploadStatus({ device }: DeviceProps): ReactNode {
  const { photo, photoUpload, uploadPhoto } = useBindFlow();
  if (photoUpload.isLoading) return <StatusLine icon={CloudUpload} tone="neutral" text="Saving the photo" isCentered />;
  if (photoUpload.error === undefined) return null;
  return (
    <ScrollTarget>
      <Banner
        tone="warning"
        icon={ImageOff}
        message={`The photo wasn't saved. ${describeError(photoUpload.error)}`}
        action={{ label: 'Retry', onPress: () => uploadPhoto(device.id, photo) }}
      />
    </ScrollTarget>
  );
}
