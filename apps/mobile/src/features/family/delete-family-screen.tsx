import House from 'lucide-react-native/icons/house';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { DepartureScreen, type Departure } from './departure-screen';
import { useDeleteFamilyMutation } from './family.api';
import { PermissionGuard } from './permission-guard';

const FAMILY_DELETION: Departure = {
  screenTitle: 'Delete family',
  icon: House,
  formatQuestion: (familyName) => `Delete ${familyName}?`,
  introduction: 'To keep anything, export it first.',
  consequences: [
    {
      icon: Users,
      tone: 'primary',
      title: 'Everyone keeps their account',
      subtitle: 'We tell the others by e-mail.',
    },
  ],
  actionLabel: 'Delete this family',
  confirmation: { title: 'Delete for everyone?', message: "This can't be undone.", confirmLabel: 'Delete for good' },
  isFamilyDeletion: true,
};

export function DeleteFamilyScreen(): ReactNode {
  const [deleteFamily] = useDeleteFamilyMutation();
  return (
    <PermissionGuard permission="delete_family">
      <DepartureScreen departure={FAMILY_DELETION} sendRequest={() => deleteFamily().unwrap()} />
    </PermissionGuard>
  );
}
