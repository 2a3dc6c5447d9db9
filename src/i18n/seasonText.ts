import {
  countDecidedFixtures,
  type Fixture,
  type FixtureSummary,
  type SeasonSettings,
  type SeasonSummary,
} from '@tramline/domain';
import moment from 'moment';
import {translate} from '.';
import {getToday} from './dates';
import {formatOrdinal} from './numbers';

export function formatDivision(rank: number): string {
  return translate('barrage.division', {rank});
}

/** `2nd in Division 3` */
export function formatDivisionPosition(standingRank: number, divisionRank: number): string {
  return translate('barrage.position', {position: formatOrdinal(standingRank), rank: divisionRank});
}

/** `Summer 2027 · Division 2` */
export function formatFixtureContext({seasonName, divisionRank}: FixtureSummary): string {
  return `${seasonName} · ${formatDivision(divisionRank)}`;
}

export function formatFixturePlayers({player1, player2}: Fixture): string {
  return translate('barrage.fixtures.versus', {
    first: player1.displayName,
    second: player2.displayName,
  });
}

export function formatOpenCount(count: number): string {
  return translate(count > 0 ? 'barrage.toPlay' : 'barrage.allPlayed', {count});
}

/** `31 of 60 played` */
export function formatProgress(fixtures: Fixture[]): string {
  return translate('barrage.progress', {
    resultCount: countDecidedFixtures(fixtures),
    fixtureCount: fixtures.length,
  });
}

/** `1 Dec – 28 Feb`, with the year unless the season is active. */
export function formatSeasonDates({
  startsOn,
  endsOn,
  status,
}: Pick<SeasonSummary, 'startsOn' | 'endsOn' | 'status'>): string {
  const endFormat = status === 'active' ? 'D MMM' : 'D MMM YYYY';
  return `${moment.utc(startsOn).format('D MMM')} – ${moment.utc(endsOn).format(endFormat)}`;
}

function formatSeasonState({status, startsOn, endsOn}: SeasonSummary, today: string): string {
  const countDaysUntil = (date: string): number => moment.utc(date).diff(moment.utc(today), 'days');
  if (status !== 'active') {
    return translate(`barrage.status.${status}`);
  }
  if (today < startsOn) {
    return translate('barrage.startsIn', {count: countDaysUntil(startsOn)});
  }
  if (today < endsOn) {
    return translate('barrage.daysLeft', {count: countDaysUntil(endsOn)});
  }
  return translate(today === endsOn ? 'barrage.lastDay' : 'barrage.overdue');
}

/** `1 Dec – 28 Feb · 51 days left` */
export function describeSeason(season: SeasonSummary, today = getToday()): string {
  return `${formatSeasonDates(season)} · ${formatSeasonState(season, today)}`;
}

export function formatMovementRules({promotionCount, relegationCount}: SeasonSettings): string {
  return translate('barrage.rules.movementSummary', {promotionCount, relegationCount});
}
