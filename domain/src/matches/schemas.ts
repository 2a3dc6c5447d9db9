import {z} from 'zod';
import {MAX_NAME_LENGTH} from '../accounts/schemas';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  pageQuerySchema,
  searchSchema,
} from '../common/schemas';
import {MAX_TIEBREAK_POINTS, SCORINGS, SIDES} from '../score';

export const MATCH_FORMATS = ['singles', 'doubles'] as const;
export const MATCH_RESULTS = ['win', 'loss'] as const;
/** The `groupId` filter that selects matches without a group. */
export const NO_GROUP = 'none';

const sideSchema = z.literal(SIDES);
const gamesSchema = z.int().min(0).max(99);
const pointsSchema = z.int().min(0).max(MAX_TIEBREAK_POINTS).nullable().default(null);

export const guestNameSchema = createTextSchema(1, MAX_NAME_LENGTH);
export const versionSchema = z.int().min(1).max(1_000_000);

export type MatchPlayerInput = {side: 1 | 2} & ({profileId: string} | {guestName: string});

const playerSchema = z
  .object({side: sideSchema, profileId: idSchema.nullish(), guestName: guestNameSchema.nullish()})
  .refine(
    player => !player.profileId !== !player.guestName,
    'must have either profileId or guestName',
  )
  .transform(({side, profileId, guestName}): MatchPlayerInput =>
    profileId ? {side, profileId} : {side, guestName: guestName!},
  );

const setSchema = z.object({
  side1Games: gamesSchema,
  side2Games: gamesSchema,
  side1TiebreakPoints: pointsSchema,
  side2TiebreakPoints: pointsSchema,
});

/** Checks types and ranges only; `validateMatchInput` checks the rules. */
const matchInputSchema = z.object({
  format: z.enum(MATCH_FORMATS),
  scoring: z.enum(SCORINGS),
  playedOn: dateSchema,
  groupId: idSchema.nullable().default(null),
  fixtureId: idSchema.nullable().default(null),
  retiredSide: sideSchema.nullable().default(null),
  players: z.array(playerSchema).max(4),
  sets: z.array(setSchema).max(5),
});

export const createMatchSchema = matchInputSchema.extend({
  id: idSchema,
  version: versionSchema.default(1),
  allowDuplicate: z.boolean().default(false),
});

export const updateMatchSchema = matchInputSchema.extend({version: versionSchema});

const matchFiltersSchema = z.object({
  format: z.enum(MATCH_FORMATS).optional(),
  groupId: z.union([idSchema, z.literal(NO_GROUP)]).optional(),
  result: z.enum(MATCH_RESULTS).optional(),
  search: searchSchema.optional(),
  /** A key from `getPlayerKey`. */
  opponentKey: createTextSchema(1, 800).optional(),
});

/** A match's position in match order, which is also the cursor of a list of matches. */
export const matchOrderKeySchema = z.object({playedOn: dateSchema, arrivalOrder: z.int()});

export const matchListQuerySchema = matchFiltersSchema.extend(pageQuerySchema.shape);

export type MatchFormat = (typeof MATCH_FORMATS)[number];
export type MatchResult = (typeof MATCH_RESULTS)[number];
export type MatchInput = z.infer<typeof matchInputSchema>;
export type CreateMatchRequest = z.infer<typeof createMatchSchema>;
export type UpdateMatchRequest = z.infer<typeof updateMatchSchema>;
export type MatchFilters = z.infer<typeof matchFiltersSchema>;
export type MatchListQuery = z.infer<typeof matchListQuerySchema>;
