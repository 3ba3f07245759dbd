import type { WatchGateway } from '@family-safety/contract/devices';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { Banner } from '../../design/banner';
import { ListSkeleton } from '../../design/skeleton';
import { Text } from '../../design/text';
import { TextField } from '../../design/text-field';
import { ErrorBanner } from '../../errors/error-banner';
import { ErrorState } from '../../errors/error-state';
import type { DeviceProps } from '../devices/device-route';
import { BindStep } from './bind-step';
import { useGetWatchPasswordQuery, useListWatchGatewaysQuery } from './binding.api';
import { CancelRequestFooter, PendingStatus } from './pending-parts';
import { SmsCard } from './sms-card';
import { FACTORY_PASSWORD, WatchPasswordSchema } from './watch-password';

export function SmsSetupStep({ device }: DeviceProps): ReactNode {
  return (
    <BindStep
      stepNumber={3}
      device={device}
      title="Send the watch two texts"
      message="It then connects and shows a code."
    >
      <SetupMessagesLoader device={device} />
      <PendingStatus device={device} />
      <CancelRequestFooter device={device} />
    </BindStep>
  );
}

function SetupMessagesLoader({ device }: DeviceProps): ReactNode {
  const gatewaysQuery = useListWatchGatewaysQuery();
  const passwordQuery = useGetWatchPasswordQuery(device.imei);
  const gateway = gatewaysQuery.data?.find(({ protocol }) => protocol === device.protocol);
  const newPassword = passwordQuery.currentData;
  if (gateway && newPassword) return <SetupMessages device={device} gateway={gateway} newPassword={newPassword} />;

  const failedQuery = [gatewaysQuery, passwordQuery].find((query) => query.error);
  if (failedQuery) return <ErrorState title="We couldn't prepare the texts" query={failedQuery} />;
  if (gatewaysQuery.data && !gateway) return <ErrorBanner error={{ code: 'gateway_unavailable' }} />;
  return <ListSkeleton label="Preparing the texts" />;
}

interface SetupMessagesProps extends DeviceProps {
  gateway: WatchGateway;
  newPassword: string;
}

/** The second message uses `newPassword`, so a watch that connects no longer has its factory password. */
function SetupMessages({ device: { simNumber }, gateway, newPassword }: SetupMessagesProps): ReactNode {
  const [typedPassword, setTypedPassword] = useState(FACTORY_PASSWORD);
  const [nextMessageNumber, setNextMessageNumber] = useState(1);
  const currentPassword = v.safeParse(WatchPasswordSchema, typedPassword);
  const sharedProps = {
    simNumber,
    nextMessageNumber,
    onOpen: (messageNumber: number) => setNextMessageNumber(messageNumber + 1),
  };

  return (
    <>
      <SmsCard
        messageNumber={1}
        title="Give it a new password"
        text={currentPassword.success ? `pw,${currentPassword.output},pw,${newPassword}#` : null}
        {...sharedProps}
      >
        <TextField
          label="Current password"
          hint={`A new watch has ${FACTORY_PASSWORD}, or sometimes 523681.`}
          value={typedPassword}
          error={currentPassword.issues?.[0].message}
          keyboardType="number-pad"
          autoComplete="off"
          onChangeText={setTypedPassword}
        />
        <Banner
          tone="warning"
          icon={KeyRound}
          message={`Write down the new password: ${newPassword}\nYou'll need it to set the watch up again.`}
        />
      </SmsCard>
      <SmsCard
        messageNumber={2}
        title="Connect it to your family"
        text={`pw,${newPassword},ip,${gateway.host},${gateway.port}#`}
        {...sharedProps}
      >
        <Text variant="label" color="textMuted">
          {"The maker's app will stop working. No code after 8 minutes? Switch the watch off and on."}
        </Text>
      </SmsCard>
    </>
  );
}
