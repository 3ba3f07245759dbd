import type { ReactNode } from 'react';
import { useIncomingAlerts } from '../features/alerts/use-incoming-alerts';
import { CallLayer } from '../features/calls/call-layer';
import { useOutboxDelivery } from '../features/chat/use-outbox-delivery';
import { useThreadReload } from '../features/chat/use-thread-reload';
import { useMemberJoinedToast } from '../features/family/use-member-joined-toast';
import { useNotifications } from '../features/notifications/use-notifications';
import { SosLayer } from '../features/sos/sos-layer';
import { ScreenStack } from './screen-stack';

/** Surrounds every screen of a signed-in family member. */
export function FamilyLayout(): ReactNode {
  useIncomingAlerts();
  useMemberJoinedToast();
  useNotifications();
  useOutboxDelivery();
  useThreadReload();
  return (
    <>
      <SosLayer>
        <ScreenStack />
      </SosLayer>
      <CallLayer />
    </>
  );
}
