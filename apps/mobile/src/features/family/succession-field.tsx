import type { Family, Succession } from '@family-safety/contract/family';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { IconTile } from '../../design/icon-tile';
import { RadioGroup, RadioOption } from '../../design/radio-option';
import { SectionHeader } from '../../design/section-header';
import { MemberAvatar } from './member-avatar';

interface SuccessionFieldProps {
  family: Family;
  succession: Succession;
  onChange: (succession: Succession) => void;
}

/** Lets a departing owner choose a successor, or the deletion of the family. */
export function SuccessionField({ family, succession, onChange }: SuccessionFieldProps): ReactNode {
  const candidates = family.members.filter(({ userId }) => userId !== family.adminUserId);
  return (
    <>
      <SectionHeader title="Choose who takes over" />
      <RadioGroup>
        {candidates.map(({ userId, displayName }) => (
          <RadioOption
            key={userId}
            leading={<MemberAvatar userId={userId} displayName={displayName} />}
            title={displayName}
            subtitle="Becomes the owner"
            isSelected={succession.successorUserId === userId}
            onSelect={() => onChange({ successorUserId: userId })}
          />
        ))}
        <RadioOption
          leading={<IconTile icon={Trash} tone="danger" />}
          title="Nobody"
          subtitle="Delete the family for everyone"
          isSelected={succession.deleteFamily === true}
          onSelect={() => onChange({ deleteFamily: true })}
        />
      </RadioGroup>
    </>
  );
}
