import {z} from 'zod';
import {createTextSchema, dateSchema, idSchema} from '../common/schemas';

export const MAX_SEASON_NAME_LENGTH = 60;
export const MAX_DRAFTS_PER_GROUP = 50;
export const DIVISION_COUNT_RANGE = {min: 1, max: 10};
export const DIVISION_SIZE_RANGE = {min: 4, max: 12};
export const SEASON_POINTS_RANGE = {min: 0, max: 100};
export const MOVEMENT_COUNT_RANGE = {min: 0, max: 3};

/** Each has a setting for its points, such as `winPoints`. */
export const RESULT_KINDS = ['win', 'loss', 'walkover'] as const;

export const DEFAULT_SEASON_RULES = {
  winPoints: 3,
  lossPoints: 1,
  walkoverPoints: 3,
  promotionCount: 1,
  relegationCount: 1,
};

function createRangeSchema({min, max}: {min: number; max: number}): z.ZodInt {
  return z.int().min(min).max(max);
}

const pointsSchema = createRangeSchema(SEASON_POINTS_RANGE);
const movementCountSchema = createRangeSchema(MOVEMENT_COUNT_RANGE);

export const seasonSettingsSchema = z.object({
  name: createTextSchema(1, MAX_SEASON_NAME_LENGTH),
  startsOn: dateSchema,
  endsOn: dateSchema,
  /** The most players that a division may have. */
  playersPerDivision: createRangeSchema(DIVISION_SIZE_RANGE),
  winPoints: pointsSchema.default(DEFAULT_SEASON_RULES.winPoints),
  lossPoints: pointsSchema.default(DEFAULT_SEASON_RULES.lossPoints),
  walkoverPoints: pointsSchema.default(DEFAULT_SEASON_RULES.walkoverPoints),
  promotionCount: movementCountSchema.default(DEFAULT_SEASON_RULES.promotionCount),
  relegationCount: movementCountSchema.default(DEFAULT_SEASON_RULES.relegationCount),
});

/** Checks types and ranges only; `validateSeasonDraft` checks the rules. */
export const seasonInputSchema = seasonSettingsSchema.extend({
  /** Profile ids per division, top division first, each in seeding order. */
  divisions: z
    .array(z.array(idSchema).max(DIVISION_SIZE_RANGE.max))
    .min(DIVISION_COUNT_RANGE.min)
    .max(DIVISION_COUNT_RANGE.max),
});

/** An `id` from the client makes a repeated post harmless. */
export const createSeasonSchema = seasonInputSchema.extend({id: idSchema.optional()});
export const seasonPatchSchema = seasonSettingsSchema.pick({endsOn: true});
export const closeSeasonSchema = z.object({excludeUnconfirmed: z.boolean().nullish()}).default({});
export const walkoverSchema = z.object({winnerId: idSchema});

export type SeasonSettings = z.infer<typeof seasonSettingsSchema>;
export type SeasonInput = z.infer<typeof seasonInputSchema>;
export type CreateSeasonRequest = z.infer<typeof createSeasonSchema>;
export type SeasonPatch = z.infer<typeof seasonPatchSchema>;
export type CloseSeasonRequest = z.infer<typeof closeSeasonSchema>;
export type WalkoverRequest = z.infer<typeof walkoverSchema>;
