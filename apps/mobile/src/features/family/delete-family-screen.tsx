import House from 'lucide-react-native/icons/house';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import type { Fact } from '../../design/fact-list';
import { FormIntro } from '../../design/form-intro';
import { StackHeader } from '../../design/headers';
import { ListCard } from '../../design/list-card';
import { ExportRow } from '../export/export-row';
import { DepartureForm } from './departure-form';
import { FamilyLoader } from './family-loader';
import { useDeleteFamilyMutation } from './family.api';
import { PermissionGuard } from './permission-guard';

const header = <StackHeader title="Delete family" />;

const CONSEQUENCES: Fact[] = [
  {
    icon: Users,
    tone: 'primary',
    title: 'Everyone keeps their account',
    subtitle: 'We tell the others by e-mail.',
  },
];

export function DeleteFamilyScreen(): ReactNode {
  const [deleteFamily] = useDeleteFamilyMutation();
  return (
    <PermissionGuard permission="delete_family">
      <FamilyLoader header={header}>
        {(family) => (
          <DepartureForm
            family={family}
            header={header}
            intro={
              <>
                <FormIntro icon={House} title={`Delete ${family.name}?`}>
                  To keep anything, export it first.
                </FormIntro>
                <ListCard>
                  <ExportRow />
                </ListCard>
              </>
            }
            consequences={CONSEQUENCES}
            actionLabel="Delete this family"
            confirmation={{
              title: 'Delete for everyone?',
              message: "This can't be undone.",
              confirmLabel: 'Delete for good',
            }}
            isFamilyDeletion
            sendRequest={() => deleteFamily().unwrap()}
          />
        )}
      </FamilyLoader>
    </PermissionGuard>
  );
}
