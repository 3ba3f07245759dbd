import type { Coordinates } from '@family-safety/contract/geometry';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ComponentProps, ReactNode } from 'react';
import { Button } from '../../design/button';
import { useShowToast } from '../../design/toast';
import { usePlatformServices } from '../../platform/platform-services';

interface DirectionsButtonProps extends Pick<ComponentProps<typeof Button>, 'variant' | 'style'> {
  destination: Coordinates;
}

export function DirectionsButton({
  destination: { lat, lng },
  variant = 'secondary',
  style,
}: DirectionsButtonProps): ReactNode {
  const { externalApps } = usePlatformServices();
  const showToast = useShowToast();

  function openDirections(): void {
    externalApps
      .openDirections({ lat, lng })
      .catch(() => showToast({ icon: CircleAlert, tone: 'danger', title: "We couldn't open a maps app" }));
  }

  return <Button label="Directions" variant={variant} icon={Navigation} onPress={openDirections} style={style} />;
}
