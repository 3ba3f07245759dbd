import type { Device } from '@family-safety/contract/devices';
import type { ReactNode } from 'react';
import { Avatar } from '../../design/avatar';
import { useMediaSource } from '../media/use-media-source';

interface ChildAvatarProps {
  device: Pick<Device, 'childName' | 'colorIndex' | 'photoUrl'>;
  size?: number;
  onPhotoDisplay?: () => void;
}

export function ChildAvatar({ device, ...avatarProps }: ChildAvatarProps): ReactNode {
  const photo = useMediaSource(device.photoUrl);
  return <Avatar name={device.childName} colorIndex={device.colorIndex} photo={photo} {...avatarProps} />;
}
