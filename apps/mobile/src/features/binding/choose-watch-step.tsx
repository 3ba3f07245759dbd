import { DEFAULT_WATCH_PROTOCOL, type WatchGateway, type WatchProtocol } from '@family-safety/contract/devices';
import { getCapabilities } from '@family-safety/contract/watch-capabilities';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { IconTile } from '../../design/icon-tile';
import { WatchIllustration } from '../../design/illustrations/watch-illustration';
import { ListCard } from '../../design/list-card';
import { ListRow } from '../../design/list-row';
import { darkColors } from '../../design/tokens';
import { WATCH_KINDS } from '../devices/watch-kinds';
import { useBindFlow } from './bind-flow';
import { BindStep } from './bind-step';

export function ChooseWatchStep({ gateways }: { gateways: WatchGateway[] }): ReactNode {
  const { form, isReplacement } = useBindFlow();
  const protocols = [DEFAULT_WATCH_PROTOCOL, ...gateways.map(({ protocol }) => protocol)];

  function selectProtocol(protocol: WatchProtocol): void {
    form.setValue('protocol', protocol);
    router.navigate(getCapabilities({ protocol }).isEncrypted ? '/bind/imei' : '/bind/warning');
  }

  return (
    <BindStep
      stepNumber={1}
      illustration={
        <WatchIllustration>
          <Plus size={44} color={darkColors.onAccent} />
        </WatchIllustration>
      }
      title={isReplacement ? 'Which kind is the new watch?' : 'Which kind of watch is it?'}
      message="Not sure? Look for the app that its box or leaflet tells you to install."
    >
      <ListCard>
        {protocols.map((protocol) => (
          <ListRow
            key={protocol}
            leading={<IconTile icon={WATCH_KINDS[protocol].icon} tone="primary" />}
            title={WATCH_KINDS[protocol].name}
            subtitle={WATCH_KINDS[protocol].description}
            onPress={() => selectProtocol(protocol)}
          />
        ))}
      </ListCard>
    </BindStep>
  );
}
