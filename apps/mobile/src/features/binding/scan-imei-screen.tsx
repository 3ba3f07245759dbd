import { router, useIsFocused } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useRef, useState, type ComponentProps, type ReactNode } from 'react';
import { Banner } from '../../design/banner';
import { Button } from '../../design/button';
import { playSuccessHaptic } from '../../design/haptics';
import { IconIllustration } from '../../design/illustrations/icon-illustration';
import { useTextSpace } from '../../design/use-text-space';
import { usePlatformServices } from '../../platform/platform-services';
import { useSystemPermission } from '../../platform/use-system-permission';
import { useBindFlow } from './bind-flow';
import { BindStep } from './bind-step';
import { extractImeis } from './extract-imeis';
import { Viewfinder } from './viewfinder';

const NO_IMEI_MESSAGE = "That isn't the watch's code";
const SEVERAL_IMEIS_MESSAGE = 'That code has more than one IMEI';

export function ScanImeiScreen(): ReactNode {
  const { qrScanner, externalApps } = usePlatformServices();
  const permission = useSystemPermission(qrScanner.permission);
  const [hasCameraError, setHasCameraError] = useState(false);

  if (permission.state === 'requestable') {
    return (
      <ScanStep
        illustration={<IconIllustration icon={Camera} tone="primary" />}
        title="Scan with your camera"
        message="We need the camera to read the QR code on the watch. Nothing is recorded."
        footer={<Button label="Allow camera" onPress={() => void permission.request()} />}
      />
    );
  }
  if (permission.state === 'blocked') {
    return (
      <ScanStep
        illustration={<IconIllustration icon={CameraOff} tone="warning" />}
        title="Camera access is off"
        message="To scan the QR code on the watch, allow the camera in your phone's settings."
        footer={<Button label="Open Settings" onPress={() => void externalApps.openSettings()} />}
      />
    );
  }
  if (hasCameraError) {
    return (
      <ScanStep
        illustration={<IconIllustration icon={CameraOff} tone="warning" />}
        title="The camera didn't start"
        message="Another app may be using it. Close that app and try again."
        footer={<Button label="Try again" onPress={() => setHasCameraError(false)} />}
      />
    );
  }
  return <ImeiScanner hasPermission={permission.state === 'granted'} onCameraError={() => setHasCameraError(true)} />;
}

/** Typing the IMEI stays available in every state of the camera. */
function ScanStep({ footer, ...stepProps }: Omit<ComponentProps<typeof BindStep>, 'stepNumber'>): ReactNode {
  const { imeiPath } = useBindFlow();
  return (
    <BindStep
      stepNumber={1}
      footer={
        <>
          {footer}
          <Button variant="secondary" label="Type the IMEI" onPress={() => router.dismissTo(imeiPath)} />
        </>
      }
      {...stepProps}
    />
  );
}

function ImeiScanner({
  hasPermission,
  onCameraError,
}: {
  hasPermission: boolean;
  onCameraError: () => void;
}): ReactNode {
  const { qrScanner } = usePlatformServices();
  const { form, imeiPath, pathAfterImei } = useBindFlow();
  const isFocused = useIsFocused();
  // With large text, a banner would cover the viewfinder, so the error replaces the instruction.
  const { isShort } = useTextSpace();
  const [errorMessage, setErrorMessage] = useState<string>();
  // The camera reports a code repeatedly, also between the accepted scan and the next render.
  const hasAcceptedScanRef = useRef(false);

  function handleScan(qrText: string): void {
    if (hasAcceptedScanRef.current) return;
    const [imei, secondImei] = extractImeis(qrText);
    if (imei === undefined || secondImei !== undefined) {
      setErrorMessage(imei === undefined ? NO_IMEI_MESSAGE : SEVERAL_IMEIS_MESSAGE);
      return;
    }
    hasAcceptedScanRef.current = true;
    playSuccessHaptic();
    form.setValue('imei', imei, { shouldDirty: true });
    form.clearErrors('imei');
    if (pathAfterImei === undefined) router.dismissTo(imeiPath);
    else router.replace(pathAfterImei);
  }

  return (
    <ScanStep
      title="Scan the code"
      message={isShort && errorMessage !== undefined ? errorMessage : 'Hold the watch inside the frame.'}
      footer={
        !isShort && errorMessage !== undefined && <Banner tone="danger" icon={CircleAlert} message={errorMessage} />
      }
    >
      <Viewfinder>
        {hasPermission && isFocused && <qrScanner.View onScan={handleScan} onCameraError={onCameraError} />}
      </Viewfinder>
    </ScanStep>
  );
}
