import { router } from 'expo-router';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { Button } from '../../design/button';
import { IconIllustration } from '../../design/illustrations/icon-illustration';
import { EncryptionRisks } from '../devices/encryption-risks';
import { BindStep } from './bind-step';

export function EncryptionWarningScreen(): ReactNode {
  return (
    <BindStep
      stepNumber={1}
      illustration={<IconIllustration icon={LockOpen} tone="warning" />}
      title="This watch is not encrypted"
      message="No app can protect its connection."
      footer={<Button label="I understand" onPress={() => router.navigate('/bind/imei')} />}
    >
      <EncryptionRisks />
    </BindStep>
  );
}
