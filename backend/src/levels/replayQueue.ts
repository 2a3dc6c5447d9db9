import {compareNewestFirst, type MatchOrderKey} from '@tramline/domain';
import type {Queryable} from '../database/database';
import {findRatedMatches, type RatedMatch} from './queries';

/** The rated matches of a growing set of players. Each is dequeued once, in match order. */
export class ReplayQueue {
  private readonly profileIds = new Set<string>();
  private readonly loadedMatchIds = new Set<string>();
  /** Newest first. */
  private readonly matches: RatedMatch[] = [];

  constructor(private readonly transaction: Queryable) {}

  get size(): number {
    return this.matches.length;
  }

  hasPlayer(profileId: string): boolean {
    return this.profileIds.has(profileId);
  }

  /** Enqueues the players' matches from `start` onward. */
  async addPlayers(profileIds: string[], start: MatchOrderKey): Promise<void> {
    const newIds = profileIds.filter(profileId => !this.hasPlayer(profileId));
    newIds.forEach(profileId => this.profileIds.add(profileId));
    for (const match of await findRatedMatches(this.transaction, newIds, start)) {
      if (!this.loadedMatchIds.has(match.id)) {
        this.loadedMatchIds.add(match.id);
        this.matches.push(match);
      }
    }
    this.matches.sort(compareNewestFirst);
  }

  /** The queue must not be empty. */
  dequeueMatch(): RatedMatch {
    return this.matches.pop()!;
  }
}
