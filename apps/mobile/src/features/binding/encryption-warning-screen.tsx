import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../design/button';
import { EncryptionRisks } from '../devices/encryption-risks';
import { BindStep } from './bind-step';

export function EncryptionWarningScreen(): ReactNode {
  return (
    <BindStep
      stepNumber={1}
      title="This watch's connection is not encrypted"
      message="That's how these watches are made, and no app can change it. Here's what it means for your family."
      footer={<Button label="I understand" onPress={() => router.navigate('/bind/imei')} />}
    >
      <EncryptionRisks />
    </BindStep>
  );
}
