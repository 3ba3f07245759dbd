import { router, useLocalSearchParams } from 'expo-router';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { LargeHeader } from '../../design/headers';
import { ScrollScreen } from '../../design/screen';
import { ListSkeleton } from '../../design/skeleton';
import { useShowToast } from '../../design/toast';
import { usePlatformServices } from '../../platform/platform-services';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectServerUrl, selectToken } from '../../store/session.slice';
import { useGetFamilyQuery } from './family.api';
import { invitationOpened } from './invitation.slice';
import { parseInvitation, resolveInvitation } from './resolve-invitation';

/** The route that the server's invitation page opens. It stays only until the user's family is known. */
export function InvitationLinkScreen(): ReactNode {
  const { isCleartextAllowed } = usePlatformServices();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const linkParams = useLocalSearchParams();
  const serverUrl = useAppSelector(selectServerUrl);
  const isSignedIn = useAppSelector(selectToken) !== null;
  const { currentData: family, isError } = useGetFamilyQuery(undefined, { skip: !isSignedIn });
  const isLoadingFamily = isSignedIn && family === undefined && !isError;

  const followLink = useEffectEvent(() => {
    const account = { serverUrl, isSignedIn, family };
    const { path, invitation, refusal } = resolveInvitation(parseInvitation(linkParams, isCleartextAllowed), account);
    if (invitation) dispatch(invitationOpened(invitation));
    if (refusal) showToast({ icon: Link2Off, tone: 'warning', ...refusal });
    router.dismissTo(path, { withAnchor: path === '/sign-in/confirm-server' });
  });

  useEffect(() => {
    if (!isLoadingFamily) followLink();
  }, [isLoadingFamily]);

  return (
    <ScrollScreen header={<LargeHeader title="Your invitation" />}>
      <ListSkeleton label="Opening your invitation" rowCount={2} />
    </ScrollScreen>
  );
}
