import {
  countSosContacts,
  createContactFormSchema,
  MAX_SOS_CONTACTS_PER_DEVICE,
  type Contact,
  type ContactInput,
} from '@family-safety/contract/contacts';
import { formatPhoneNumber } from '@family-safety/contract/phone-number';
import { MAX_NAME_LENGTH } from '@family-safety/contract/text';
import { getCapabilities } from '@family-safety/contract/watch-capabilities';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { Field } from '../../design/field';
import { playErrorHaptic } from '../../design/haptics';
import { IconTile } from '../../design/icon-tile';
import { ListCard } from '../../design/list-card';
import { ListRow } from '../../design/list-row';
import { Toggle } from '../../design/toggle';
import { describeError } from '../../errors/describe-error';
import { useLocaleSettings } from '../../formatting/use-locale-settings';
import { FormTextField } from '../../forms/form-text-field';
import { useValidatedForm } from '../../forms/use-validated-form';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { ItemEditorGuard, type ItemEditorProps } from '../watch-settings/item-editor-guard';
import { ItemEditorLayout } from '../watch-settings/item-editor-layout';
import { useSaveItem } from '../watch-settings/use-save-item';
import type { ItemKey } from '../watch-settings/watch-settings.api';
import { RelationField } from './relation-field';

/** A watch should have an SOS contact, so its first contact starts as one. */
function buildNewContact(contacts: Contact[]): ContactInput {
  return { name: '', phone: '', relation: '', isSos: contacts.length === 0 };
}

export function ContactEditorScreen({ device }: DeviceSummaryProps): ReactNode {
  return (
    <ItemEditorGuard device={device} title="Contact" selectItems={({ contacts }) => contacts} editor={ContactEditor} />
  );
}

function ContactEditor({ device, settings, item: contact }: ItemEditorProps<Contact>): ReactNode {
  const { regionCode } = useLocaleSettings();
  const { maxContactNameLength } = getCapabilities(device);
  const itemKey: ItemKey = { deviceId: device.id, listName: 'contacts', itemId: contact?.id };
  const { name, phone, relation, isSos } = contact ?? buildNewContact(settings.contacts);
  const form = useValidatedForm({
    schema: createContactFormSchema(regionCode),
    defaultValues: { name, phone: formatPhoneNumber(phone), relation, isSos },
    errorFields: { sos_contact_limit_reached: 'isSos' },
    onSubmit: useSaveItem(itemKey),
  });

  return (
    <ItemEditorLayout
      itemKey={itemKey}
      noun="contact"
      form={form}
      deletionMessage={`${name} will be removed from ${device.childName}'s watch${isSos ? ", and won't be phoned in an SOS" : ''}.`}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        hint={
          maxContactNameLength < MAX_NAME_LENGTH
            ? `This watch shows the first ${maxContactNameLength} characters.`
            : 'As the watch will show it.'
        }
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!contact}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label="Phone number"
        hint="Add the country code for a number from abroad."
        inputMode="tel"
        autoComplete="tel"
      />
      <RelationField control={form.control} />
      <SosField device={device} form={form} otherContacts={settings.contacts.filter(({ id }) => id !== contact?.id)} />
    </ItemEditorLayout>
  );
}

interface SosFieldProps extends DeviceSummaryProps {
  form: UseFormReturn<ContactInput>;
  otherContacts: Contact[];
}

function SosField({ device, form, otherContacts }: SosFieldProps): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'isSos' });

  function toggleSos(isSos: boolean): void {
    if (isSos && countSosContacts(otherContacts) >= MAX_SOS_CONTACTS_PER_DEVICE) {
      playErrorHaptic();
      form.setError('isSos', { message: describeError({ code: 'sos_contact_limit_reached' }) });
    } else {
      field.onChange(isSos);
    }
  }

  return (
    <Field
      hint={
        getCapabilities(device).hasCallOnEverySos
          ? 'The watch phones them at every SOS.'
          : "The watch phones them if an SOS can't reach this app."
      }
      error={fieldState.error?.message}
    >
      <ListCard>
        <ListRow
          leading={<IconTile icon={Siren} tone="danger" />}
          title="SOS contact"
          control={<Toggle label="SOS contact" isOn={field.value} onChange={toggleSos} />}
        />
      </ListCard>
    </Field>
  );
}
