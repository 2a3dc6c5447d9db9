import {buildSeasonInput} from '../testing/seasonBuilders';
import {validateSeasonDraft, validateSeasonStart} from './validation';

describe('validateSeasonDraft', () => {
  it.each([
    [['AB', ''], {endsOn: '2026-06-01'}, []],
    [['AB'], {endsOn: '2026-05-31'}, ['season_dates_invalid']],
    [['AB', 'BC'], {}, ['season_player_repeated']],
    [['AZ'], {}, ['season_player_not_member']],
    [['ABCDE'], {playersPerDivision: 4}, ['division_too_large']],
  ])('for %j with %j reports %j', (divisions, overrides, expectedCodes) => {
    const violations = validateSeasonDraft(buildSeasonInput(divisions, overrides), [...'ABCDE']);

    expect(violations.map(violation => violation.code)).toEqual(expectedCodes);
  });
});

describe('validateSeasonStart', () => {
  it.each([
    [['ABCD', 'EFG'], {}, ['division_too_small']],
    [['ABCD', 'EFGH'], {promotionCount: 3, relegationCount: 3}, []],
    [['ABCD', 'EFGH', 'IJKL'], {promotionCount: 2, relegationCount: 2}, []],
    [['ABCD', 'EFGH', 'IJKL'], {promotionCount: 3, relegationCount: 2}, ['movement_zones_overlap']],
  ])('for %j with %j reports %j', (divisions, overrides, expectedCodes) => {
    const violations = validateSeasonStart(buildSeasonInput(divisions, overrides));

    expect(violations.map(violation => violation.code)).toEqual(expectedCodes);
  });
});
