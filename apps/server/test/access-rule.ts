import type { FamilyWithWatch } from './scenarios';
import type { TestServer } from './test-server';

/** The part of a test server that rules use. The benchmark's server has it too. */
export interface RuleServer extends Pick<TestServer, 'url' | 'database'> {
  mailer: Pick<TestServer['mailer'], 'getLatestCode'>;
}

/** Who may call a route, and how to call it validly. Each file in access-rules/ exports the rules of one feature. */
export interface AccessRule {
  /** `user`: any signed-in user, acting on that user's own data. */
  role: 'user' | 'member' | 'admin' | 'watch';
  /** A valid body: JSON, a `Blob`, or a function that returns either. */
  body?: unknown;
  query?: Record<string, string>;
  /** Creates the resources that the path names in `family`, and returns the path parameters other than `deviceId`. */
  createParams?: (family: FamilyWithWatch, server: RuleServer) => Promise<Record<string, string>>;
}

/** By "METHOD /path". */
export type AccessRules = Record<string, AccessRule>;
