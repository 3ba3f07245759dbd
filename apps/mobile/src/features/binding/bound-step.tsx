import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Button } from '../../design/button';
import { playSuccessHaptic } from '../../design/haptics';
import { Confetti } from '../../design/illustrations/confetti';
import { WatchIllustration } from '../../design/illustrations/watch-illustration';
import { ChildAvatar } from '../devices/child-avatar';
import type { DeviceProps } from '../devices/device-route';
import { useBindFlow } from './bind-flow';
import { BindStep } from './bind-step';
import { describeWatch, isReplacementDevice } from './describe-bind-request';
import { NextSteps } from './next-steps';
import { PhotoUploadStatus } from './photo-upload-status';

export function BoundStep({ device }: DeviceProps): ReactNode {
  const { photoUpload } = useBindFlow();
  const isReplacement = isReplacementDevice(device);
  useEffect(() => playSuccessHaptic(), []);

  return (
    <BindStep
      stepNumber={3}
      device={device}
      illustration={
        <Confetti>
          <WatchIllustration tone="success">
            <ChildAvatar device={device} size={72} />
          </WatchIllustration>
        </Confetti>
      }
      title={`${describeWatch(device)} is ready`}
      message={
        isReplacement
          ? 'All records are kept. Contacts, alarms and points are on their way to it.'
          : 'Finish setting up now, or any time later.'
      }
      footer={<Button label="Go to Home" isBusy={photoUpload.isLoading} onPress={() => router.dismissTo('/')} />}
    >
      <PhotoUploadStatus device={device} />
      {!isReplacement && <NextSteps device={device} />}
    </BindStep>
  );
}
