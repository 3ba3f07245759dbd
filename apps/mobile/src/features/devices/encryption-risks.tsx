import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import type { ReactNode } from 'react';
import { IconTile } from '../../design/icon-tile';
import { ListCard } from '../../design/list-card';
import { ListRow } from '../../design/list-row';

/** The consequences of a watch connection without encryption or authentication. */
export function EncryptionRisks(): ReactNode {
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={Eye} tone="warning" />}
        title="Others could look in"
        subtitle="Anyone with access to the network could see its locations, messages and photos."
      />
      <ListRow
        leading={<IconTile icon={VenetianMask} tone="warning" />}
        title="Keep its IMEI private"
        subtitle="Someone who knows it could pose as the watch and get your messages."
      />
      <ListRow
        leading={<IconTile icon={Lock} tone="success" />}
        title="Your phone isn't affected"
        subtitle="This app's own connection stays encrypted."
      />
    </ListCard>
  );
}
