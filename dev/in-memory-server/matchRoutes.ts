import {
  compareNewestFirst,
  computeDuplicateKey,
  convertToMatchInput,
  createMatchSchema,
  findProfileSide,
  isSameMatchInput,
  matchListQuerySchema,
  matchOrderKeySchema,
  satisfiesFilters,
  updateMatchSchema,
  type Match,
} from '@tramline/domain';
import {createNotFoundError, HttpError} from '../../backend/src/http/errors';
import {buildPage, parseCursor} from '../../backend/src/http/pagination';
import {buildStoredMatch} from './buildStoredMatch';
import {assertAllowed, isActiveMember, requireGroup} from './groupRoutes';
import type {Routes, ServerState} from './types';

function findMatch({matches, deletedMatchIds}: ServerState, matchId: string): Match | undefined {
  if (deletedMatchIds.has(matchId)) {
    throw new HttpError(410, 'match_deleted', `match ${matchId} was deleted`);
  }
  return matches.get(matchId);
}

export function requireMatch(state: ServerState, matchId: string): Match {
  const match = findMatch(state, matchId);
  if (!match) {
    throw createNotFoundError('match', matchId);
  }
  return match;
}

function assertNotDuplicate({matches}: ServerState, match: Match): void {
  const duplicateKey = computeDuplicateKey(convertToMatchInput(match));
  const duplicate = [...matches.values()].find(
    other =>
      other.createdBy !== match.createdBy &&
      computeDuplicateKey(convertToMatchInput(other)) === duplicateKey,
  );
  if (duplicate) {
    throw new HttpError(409, 'possible_duplicate', `match ${duplicate.id} has the same result`, {
      duplicateMatchId: duplicate.id,
    });
  }
}

export function createMatchRoutes(state: ServerState): Routes {
  return {
    'POST /matches': ({profileId, body}) => {
      const {id, version, allowDuplicate, ...input} = createMatchSchema.parse(body);
      const storedMatch = findMatch(state, id);
      if (storedMatch?.createdBy === profileId) {
        return {status: 200, body: storedMatch};
      }
      if (storedMatch) {
        throw new HttpError(409, 'match_id_taken', `id ${id} belongs to another author`);
      }
      const match = buildStoredMatch(state, {id, version, createdBy: profileId}, input);
      if (!allowDuplicate) {
        assertNotDuplicate(state, match);
      }
      state.matches.set(id, match);
      return {status: 201, body: match};
    },

    'GET /matches': ({profileId, query}) => {
      const {cursor, limit, ...filters} = matchListQuerySchema.parse(query);
      const before = parseCursor(cursor, matchOrderKeySchema);
      const history = [...state.matches.values()]
        .filter(
          match => findProfileSide(match, profileId) && satisfiesFilters(match, filters, profileId),
        )
        .sort(compareNewestFirst);
      const rows = history.filter(match => !before || compareNewestFirst(match, before) > 0);
      const page = buildPage(rows, limit, match => matchOrderKeySchema.parse(match));
      return {status: 200, body: {...page, totalCount: before ? null : history.length}};
    },

    'GET /matches/:id': ({profileId, ids: [matchId]}) => {
      const match = requireMatch(state, matchId);
      const isMember =
        !!match.groupId && isActiveMember(requireGroup(state, match.groupId), profileId);
      assertAllowed(isMember || findProfileSide(match, profileId) !== null, 'a player or a member');
      return {status: 200, body: match};
    },

    'PUT /matches/:id': ({profileId, ids: [id], body}) => {
      const {version, ...input} = updateMatchSchema.parse(body);
      const storedMatch = requireMatch(state, id);
      assertAllowed(storedMatch.createdBy === profileId, 'the author');
      if (version > storedMatch.version) {
        state.matches.set(id, buildStoredMatch(state, {id, version, createdBy: profileId}, input));
      } else if (
        version < storedMatch.version ||
        !isSameMatchInput(input, convertToMatchInput(storedMatch))
      ) {
        throw new HttpError(
          409,
          'stale_version',
          `version ${version} is not above ${storedMatch.version}`,
        );
      }
      return {status: 200, body: state.matches.get(id)};
    },

    'DELETE /matches/:id': ({profileId, ids: [matchId]}) => {
      const match = state.matches.get(matchId);
      assertAllowed(!match || match.createdBy === profileId, 'the author');
      state.matches.delete(matchId);
      state.deletedMatchIds.add(matchId);
      return {status: 204};
    },
  };
}
