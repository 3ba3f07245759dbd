import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { Banner } from '../../design/banner';
import { Button } from '../../design/button';
import { ModalSheet } from '../../design/modal-sheet';
import type { DeviceProps } from '../devices/device-route';
import { CommandCard } from './command-card';
import { useSoundWarning } from './use-sound-warning';

type AudibleCommandCardProps = DeviceProps & Omit<ComponentProps<typeof CommandCard>, 'onPress' | 'tone'>;

/** A command that makes the watch sound. During quiet hours or an SOS it asks first. */
export function AudibleCommandCard({ device, ...cardProps }: AudibleCommandCardProps): ReactNode {
  const { command, title, icon } = cardProps;
  const warning = useSoundWarning(device);
  const [shownWarning, setShownWarning] = useState<string | null>(null);
  const closeSheet = (): void => setShownWarning(null);

  function sendCommand(): void {
    closeSheet();
    command.sendCommand();
  }

  return (
    <>
      <CommandCard
        {...cardProps}
        tone="primary"
        onPress={warning === null ? sendCommand : () => setShownWarning(warning)}
      />
      {shownWarning !== null && (
        <ModalSheet
          title="The watch will make a sound"
          onClose={closeSheet}
          footer={
            <>
              <Button label={`${title} anyway`} icon={icon} onPress={sendCommand} />
              <Button variant="secondary" label="Cancel" onPress={closeSheet} />
            </>
          }
        >
          <Banner tone="warning" icon={Volume2} message={shownWarning} />
        </ModalSheet>
      )}
    </>
  );
}
