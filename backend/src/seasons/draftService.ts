import {randomUUID} from 'node:crypto';
import {
  MAX_DRAFTS_PER_GROUP,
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
import {assertNoViolations, createViolationError, HttpError} from '../http/errors';
import {
  assertSeasonStatus,
  changeSeason,
  lockSeasons,
  requireSeason,
  runSeasonTransaction,
  type SeasonCaller,
} from './accessService';
import {findSeasonsByGroup, findSeasonSummary} from './queries';
import {deleteSeason, upsertDraft, type DraftRecord} from './writeQueries';

async function saveDraft(transaction: Queryable, draft: DraftRecord): Promise<void> {
  const members = await findActiveMembers(transaction, draft.groupId);
  const memberIds = members.map(member => member.profileId);
  assertNoViolations(validateSeasonDraft(draft, memberIds));
  await upsertDraft(transaction, draft);
}

async function assertBelowDraftLimit(transaction: Queryable, groupId: string): Promise<void> {
  const seasons = await findSeasonsByGroup(transaction, groupId);
  if (seasons.filter(({status}) => status === 'draft').length >= MAX_DRAFTS_PER_GROUP) {
    const message = `group ${groupId} already has ${MAX_DRAFTS_PER_GROUP} drafts`;
    throw new HttpError(422, 'draft_limit_reached', message);
  }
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
      await assertBelowDraftLimit(transaction, groupId);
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
