import type { Contact } from '@family-safety/contract/contacts';
import { formatPhoneNumber } from '@family-safety/contract/phone-number';
import { getCapabilities } from '@family-safety/contract/watch-capabilities';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { Avatar } from '../../design/avatar';
import { Banner } from '../../design/banner';
import { Button } from '../../design/button';
import { IconTile } from '../../design/icon-tile';
import { ListRow } from '../../design/list-row';
import { ModalSheet } from '../../design/modal-sheet';
import { RadioGroup, RadioOption } from '../../design/radio-option';
import { ScrollTarget } from '../../design/scroll-target';
import { Text } from '../../design/text';
import { ErrorBanner } from '../../errors/error-banner';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { useMoveContactToFrontMutation } from '../watch-settings/watch-settings.api';

interface SosOrderProps extends DeviceSummaryProps {
  /** The whole list, because a contact's index selects the color of its avatar. */
  contacts: Contact[];
}

/** Lets an admin choose the SOS contact that the watch dials first. */
export function SosOrderRow(props: SosOrderProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon={ListOrdered} tone="primary" />}
        title="Change who is first"
        titleColor="primary"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <SosOrderSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function SosOrderSheet({ device, contacts, onClose }: SosOrderProps & { onClose: () => void }): ReactNode {
  const [moveContactToFront, { isLoading, error }] = useMoveContactToFrontMutation();
  const [selectedId, setSelectedId] = useState<string>();
  const sosContacts = contacts.filter(({ isSos }) => isSos);
  const selectedContact = sosContacts.find(({ id }) => id === selectedId) ?? sosContacts[0];
  const { maxContacts } = getCapabilities(device);
  const isSelectionOverLimit = contacts.findIndex(({ id }) => id === selectedId) >= maxContacts;
  const displacedContact = isSelectionOverLimit && selectedId !== sosContacts[0]?.id && contacts[maxContacts - 1];

  async function saveOrder({ id }: Contact): Promise<void> {
    if (id !== sosContacts[0]?.id) {
      const result = await moveContactToFront({ deviceId: device.id, itemId: id });
      if (result.error) return;
    }
    onClose();
  }

  const footer = selectedContact && (
    <>
      <ErrorBanner error={error} />
      <Button label="Save" isBusy={isLoading} onPress={() => void saveOrder(selectedContact)} />
    </>
  );

  return (
    <ModalSheet title="Who is phoned first?" onClose={onClose} footer={footer}>
      <RadioGroup>
        {sosContacts.map((contact) => (
          <RadioOption
            key={contact.id}
            leading={<Avatar name={contact.name} colorIndex={contacts.indexOf(contact)} size={40} />}
            title={contact.name}
            subtitle={formatPhoneNumber(contact.phone)}
            isSelected={contact === selectedContact}
            onSelect={() => setSelectedId(contact.id)}
          />
        ))}
      </RadioGroup>
      {displacedContact ? (
        <ScrollTarget>
          <Banner
            tone="warning"
            icon={TriangleAlert}
            message={`This watch holds ${maxContacts} contacts. ${displacedContact.name} will no longer fit, and may not be able to call ${device.childName}.`}
          />
        </ScrollTarget>
      ) : (
        <Text color="textMuted">The others keep their order.</Text>
      )}
    </ModalSheet>
  );
}
