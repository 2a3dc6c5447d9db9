import {
  DATE_FORMAT,
  DEFAULT_SEASON_RULES,
  DIVISION_COUNT_RANGE,
  DIVISION_SIZE_RANGE,
  seasonSettingsSchema,
  type Season,
  type SeasonSettings,
} from '@tramline/domain';
import moment from 'moment';
import type {SeasonFormSource} from './useSeasonFormSource';

const DEFAULT_DURATION_DAYS = 90;
const PREFERRED_DIVISION_SIZE = 6;

/** The first step's values, except the name. */
export type FormSettings = Omit<SeasonSettings, 'name'> & {divisionCount: number};

function clampToRange(value: number, {min, max}: {min: number; max: number}): number {
  return Math.min(max, Math.max(min, value));
}

function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

/** Moves the season to `startsOn` and keeps its duration. */
export function shiftSeason(settings: FormSettings, startsOn: string): FormSettings {
  const dayCount = moment.utc(settings.endsOn).diff(moment.utc(settings.startsOn), 'days');
  return {...settings, startsOn, endsOn: addDays(startsOn, dayCount)};
}

function copySettings(season: Season): FormSettings {
  return {
    ...seasonSettingsSchema.omit({name: true}).parse(season),
    divisionCount: season.divisionCount,
  };
}

/** Suggests divisions that hold every member, and that each have enough players to start. */
function buildFirstSettings(memberCount: number, startsOn: string): FormSettings {
  const divisionCount = clampToRange(
    Math.min(
      Math.ceil(memberCount / PREFERRED_DIVISION_SIZE),
      Math.floor(memberCount / DIVISION_SIZE_RANGE.min),
    ),
    DIVISION_COUNT_RANGE,
  );
  const sizeRange = {...DIVISION_SIZE_RANGE, min: PREFERRED_DIVISION_SIZE};
  return {
    ...DEFAULT_SEASON_RULES,
    startsOn,
    endsOn: addDays(startsOn, DEFAULT_DURATION_DAYS),
    divisionCount,
    playersPerDivision: clampToRange(Math.ceil(memberCount / divisionCount), sizeRange),
  };
}

/** A new season repeats the settings and the duration of the previous one. */
export function buildInitialSettings(
  {draft, previousSeason, members}: SeasonFormSource,
  today: string,
): FormSettings {
  if (draft) {
    return copySettings(draft);
  }
  if (!previousSeason) {
    return buildFirstSettings(members.length, today);
  }
  const isStillRunning = previousSeason.status === 'active' && previousSeason.endsOn >= today;
  return shiftSeason(
    copySettings(previousSeason),
    isStillRunning ? addDays(previousSeason.endsOn, 1) : today,
  );
}
