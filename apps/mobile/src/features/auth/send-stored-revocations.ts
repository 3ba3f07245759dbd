import type { PlatformServices } from '../../platform/platform-services';
import { readStoredSession } from '../../store/session-storage';
import { sendRevocation } from './send-revocation';

type TaskServices = Pick<PlatformServices, 'fetch' | 'secureStorage' | 'pushNotifications' | 'revocationTask'>;

/**
 * The body of `revocationTask`, which runs without the store. It never writes the stored session, because the app could
 * be writing it too. The app repeats each revocation at its next launch, and removes it then.
 */
export async function sendStoredRevocations(services: TaskServices): Promise<void> {
  const { secureStorage, pushNotifications, revocationTask } = services;
  const session = await readStoredSession(secureStorage);
  const settledTokens = new Set<string>();
  for (const revocation of session?.pendingRevocations ?? []) {
    const isCurrentSession = revocation.token === session?.credentials?.token;
    if (isCurrentSession || (await sendRevocation(services, revocation))) settledTokens.add(revocation.token);
  }

  // The user can have signed in or out during the requests.
  const latestSession = await readStoredSession(secureStorage);
  const isPending = latestSession?.pendingRevocations.some(({ token }) => !settledTokens.has(token));
  if (!isPending) await revocationTask.cancel();
  // This stops the pushes without the server. After a failure, the next run repeats it.
  else if (!latestSession?.credentials) await pushNotifications.unregister().catch(() => undefined);
}
