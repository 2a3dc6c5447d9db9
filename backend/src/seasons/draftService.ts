import {randomUUID} from 'node:crypto';
import {
  validateSeasonDraft,
  type CreateSeasonRequest,
  type Season,
  type SeasonInput,
} from '@tramline/domain';
import type {Context} from '../context';
import type {Queryable} from '../database/database';
import {requirePermission} from '../groups/accessService';
import {findActiveMembers} from '../groups/membershipQueries';
import type {MembershipKey} from '../groups/queries';
import {assertNoViolations, createViolationError} from '../http/errors';
import {
  assertSeasonStatus,
  changeSeason,
  lockSeasons,
  requireSeason,
  runSeasonTransaction,
  type SeasonCaller,
} from './accessService';
import {findSeasonSummary} from './queries';
import {deleteSeason, upsertDraft, type DraftRecord} from './writeQueries';

async function saveDraft(transaction: Queryable, draft: DraftRecord): Promise<void> {
  const members = await findActiveMembers(transaction, draft.groupId);
  const memberIds = members.map(member => member.profileId);
  assertNoViolations(validateSeasonDraft(draft, memberIds));
  await upsertDraft(transaction, draft);
}

export function createDraft(
  {database}: Context,
  caller: MembershipKey,
  {id = randomUUID(), ...input}: CreateSeasonRequest,
): Promise<{season: Season; isNew: boolean}> {
  const {groupId} = caller;
  return database.runTransaction(async transaction => {
    await lockSeasons(transaction, groupId);
    await requirePermission(transaction, caller, 'manage_barrage');

    const storedSeason = await findSeasonSummary(transaction, id);
    if (!storedSeason) {
      await saveDraft(transaction, {...input, id, groupId});
    } else if (storedSeason.groupId !== groupId) {
      const message = `id ${id} belongs to another group`;
      throw createViolationError([{code: 'invalid_input', field: 'id', message}]);
    }
    return {season: await requireSeason(transaction, id), isNew: !storedSeason};
  });
}

export function editDraft(
  context: Context,
  caller: SeasonCaller,
  input: SeasonInput,
): Promise<Season> {
  return changeSeason(context, caller, async ({transaction, season}) => {
    assertSeasonStatus(season, 'draft');
    await saveDraft(transaction, {...input, id: season.id, groupId: season.groupId});
  });
}

export function removeDraft(context: Context, caller: SeasonCaller): Promise<void> {
  return runSeasonTransaction(context, caller, async ({transaction, season}) => {
    assertSeasonStatus(season, 'draft');
    await deleteSeason(transaction, season.id);
  });
}
