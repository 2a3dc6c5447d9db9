import {
  listFixturePlayerIds,
  type Fixture,
  type Season,
  type SeasonSummary,
} from '@tramline/domain';
import type {NotificationDraft} from '../notifications/queries';

function getSubject({id, name}: SeasonSummary): {seasonId: string; seasonName: string} {
  return {seasonId: id, seasonName: name};
}

export function buildStartNotifications(season: Season): NotificationDraft[] {
  return season.divisions.flatMap(({rank, standings}) =>
    standings.map(({player}) => ({
      recipientId: player.profileId,
      event: {type: 'season_started', divisionRank: rank, ...getSubject(season)},
    })),
  );
}

/** `memberIds` are the group's active members: nobody else can open the season. */
export function buildCloseNotifications(season: Season, memberIds: string[]): NotificationDraft[] {
  return season.divisions
    .flatMap(division => division.standings)
    .filter(({player}) => memberIds.includes(player.profileId))
    .map(({player, movementZone}) => ({
      recipientId: player.profileId,
      event: {type: 'season_closed', movement: movementZone, ...getSubject(season)},
    }));
}

/** A null `winnerId` means that the fixture was reopened. */
export function buildFixtureNotifications(
  season: Season,
  fixture: Fixture,
  winnerId: string | null,
): NotificationDraft[] {
  return listFixturePlayerIds(fixture).map(recipientId => {
    const walkoverType = recipientId === winnerId ? 'walkover_won' : 'walkover_lost';
    return {
      recipientId,
      event: {type: winnerId ? walkoverType : 'fixture_reopened', ...getSubject(season)},
    };
  });
}
