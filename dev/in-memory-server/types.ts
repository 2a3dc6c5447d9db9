import type {Group, Match, MembershipStatus, Profile} from '@tramline/domain';

export interface StoredAccount {
  profile: Profile;
  password: string;
  /** The last code sent, until it is used. */
  resetCode?: {code: string; attemptCount: number; expiresAt: Date};
}

export interface StoredGroup extends Pick<
  Group,
  'id' | 'name' | 'timeZone' | 'requireConfirmation'
> {
  adminId: string;
  statusByProfileId: Map<string, MembershipStatus>;
}

/** Every map is keyed by id. */
export interface ServerState {
  accounts: Map<string, StoredAccount>;
  groups: Map<string, StoredGroup>;
  matches: Map<string, Match>;
  deletedMatchIds: Set<string>;
}

export interface RouteRequest {
  /** Empty on a route under `/auth/`. */
  profileId: string;
  /** The values of the route's `:id` segments, in order. */
  ids: [string, string];
  query: unknown;
  body: unknown;
}

export interface RouteResponse {
  status: number;
  body?: unknown;
}

/** Handlers by method and path, such as `GET /matches/:id`. */
export type Routes = Record<string, (request: RouteRequest) => RouteResponse>;
