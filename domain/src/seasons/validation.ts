import type {RuleViolation} from '../common/errors';
import {getMovementCounts} from './movement';
import {DIVISION_SIZE_RANGE, type SeasonInput, type SeasonSettings} from './schemas';
import type {SeasonErrorCode} from './types';

export interface SeasonViolation extends RuleViolation<SeasonErrorCode> {
  /** Absent when the violation concerns the season as a whole. */
  divisionIndex?: number;
}

function createDivisionViolation(
  code: SeasonErrorCode,
  divisionIndex: number,
  description: string,
): SeasonViolation {
  const field = `divisions.${divisionIndex}`;
  return {code, field, message: `${field} ${description}`, divisionIndex};
}

export function validateSeasonDates({
  startsOn,
  endsOn,
}: Pick<SeasonSettings, 'startsOn' | 'endsOn'>): SeasonViolation[] {
  const message = `endsOn ${endsOn} is before startsOn ${startsOn}`;
  return endsOn < startsOn ? [{code: 'season_dates_invalid', field: 'endsOn', message}] : [];
}

function validatePlayers({divisions}: SeasonInput, memberIds: string[]): SeasonViolation[] {
  const violations: SeasonViolation[] = [];
  const field = 'divisions';
  const profileIds = divisions.flat();

  const repeatedId = profileIds.find((profileId, index) => profileIds.indexOf(profileId) !== index);
  if (repeatedId) {
    const message = `divisions repeats profileId ${repeatedId}`;
    violations.push({code: 'season_player_repeated', field, message});
  }
  const ineligibleId = profileIds.find(profileId => !memberIds.includes(profileId));
  if (ineligibleId) {
    const message = `divisions has profileId ${ineligibleId}, which is not an active member`;
    violations.push({code: 'season_player_not_member', field, message});
  }
  return violations;
}

function validateMaxSizes({divisions, playersPerDivision}: SeasonInput): SeasonViolation[] {
  return divisions.flatMap(({length}, index) => {
    const description = `has ${length} players, which exceeds playersPerDivision ${playersPerDivision}`;
    return length > playersPerDivision
      ? createDivisionViolation('division_too_large', index, description)
      : [];
  });
}

/** Checks what a draft needs. `memberIds` are the group's active members. */
export function validateSeasonDraft(input: SeasonInput, memberIds: string[]): SeasonViolation[] {
  return [
    ...validateSeasonDates(input),
    ...validatePlayers(input, memberIds),
    ...validateMaxSizes(input),
  ];
}

/** Checks what a valid draft also needs in order to start. */
export function validateSeasonStart(input: SeasonInput): SeasonViolation[] {
  const rules = {...input, divisionCount: input.divisions.length};
  return input.divisions.flatMap(({length}, index) => {
    if (length < DIVISION_SIZE_RANGE.min) {
      const description = `has ${length} players; starting requires ${DIVISION_SIZE_RANGE.min}`;
      return createDivisionViolation('division_too_small', index, description);
    }
    const {upCount, downCount} = getMovementCounts(rules, index + 1);
    if (length < upCount + downCount) {
      const description = `has ${length} players, fewer than promotionCount ${upCount} plus relegationCount ${downCount}`;
      return createDivisionViolation('movement_zones_overlap', index, description);
    }
    return [];
  });
}
