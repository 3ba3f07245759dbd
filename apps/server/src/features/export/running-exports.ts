import type { Readable } from 'node:stream';
import { hasPermission } from '@family-safety/contract/permissions';
import type { EventListener } from '../../realtime/event-listener';
import type { SessionClaims } from '../auth/session-token';

/** The client sets the pace of a download, so an export has to end when its membership, permission or session does. */
export class RunningExports {
  private readonly claimsByArchive = new Map<Readable, SessionClaims>();

  constructor(events: EventListener) {
    events.subscribe('membership_changed', ({ userId, familyId }) => {
      if (familyId === null) this.abortMatching((claims) => claims.userId === userId);
    });
    events.subscribe('role_changed', ({ userId, role }) => {
      if (!hasPermission(role, 'export_data')) this.abortMatching((claims) => claims.userId === userId);
    });
    events.subscribe('session_revoked', ({ sessionId }) =>
      this.abortMatching((claims) => claims.sessionId === sessionId),
    );
    // A missed event can be any of the above.
    events.onInterruption(() => this.abortAll());
  }

  add(archive: Readable, claims: SessionClaims): void {
    this.claimsByArchive.set(archive, claims);
    archive.once('close', () => this.claimsByArchive.delete(archive));
  }

  abortAll(): void {
    this.abortMatching(() => true);
  }

  private abortMatching(isMatch: (claims: SessionClaims) => boolean): void {
    for (const [archive, claims] of this.claimsByArchive) {
      if (isMatch(claims)) archive.destroy();
    }
  }
}
