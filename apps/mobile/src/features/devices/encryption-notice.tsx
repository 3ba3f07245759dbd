import { getCapabilities } from '@family-safety/contract/watch-capabilities';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../design/banner';
import { Button } from '../../design/button';
import { ModalSheet } from '../../design/modal-sheet';
import type { DeviceProps } from './device-route';
import { EncryptionRisks } from './encryption-risks';

export function EncryptionNotice({ device }: DeviceProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (getCapabilities(device).isEncrypted) return null;
  return (
    <>
      <Banner
        tone="warning"
        icon={LockOpen}
        message="This watch's connection is not encrypted"
        action={{ label: 'Details', onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <ModalSheet
          title="What this means"
          onClose={() => setIsSheetOpen(false)}
          footer={<Button variant="secondary" label="Got it" onPress={() => setIsSheetOpen(false)} />}
        >
          <EncryptionRisks />
        </ModalSheet>
      )}
    </>
  );
}
