import {z} from 'zod';
import {createTextSchema, idSchema, pageQuerySchema, searchSchema} from '../common/schemas';
import {PERMISSIONS, ROLES, VISIBILITIES, type BookingRules} from './types';

export const MAX_GROUP_TEXT_LENGTH = 60;

export const BOOKING_RULE_LIMITS: Record<keyof BookingRules, {min: number; max: number}> = {
  maxBookingMinutes: {min: 30, max: 24 * 60},
  maxActiveBookings: {min: 1, max: 1_000},
  cancelCutoffHours: {min: 0, max: 365 * 24},
  maxAdvanceDays: {min: 1, max: 365},
};

function createBookingRuleSchema(rule: keyof BookingRules): z.ZodInt {
  const {min, max} = BOOKING_RULE_LIMITS[rule];
  return z.int().min(min).max(max);
}

export const groupInputSchema = z.object({
  name: createTextSchema(2, MAX_GROUP_TEXT_LENGTH),
  city: createTextSchema(1, MAX_GROUP_TEXT_LENGTH),
  /** An IANA name. Only the server has the time zone database, so it checks that the name exists. */
  timeZone: createTextSchema(1, 64),
  visibility: z.enum(VISIBILITIES),
  requireConfirmation: z.boolean(),
});

export const NEW_GROUP_DEFAULTS = {visibility: 'public', requireConfirmation: true} as const;

/** An `id` from the client makes a repeated post harmless. */
export const createGroupSchema = groupInputSchema.extend({id: idSchema}).partial({
  id: true,
  visibility: true,
  requireConfirmation: true,
});

export const groupPatchSchema = groupInputSchema
  .extend({
    maxBookingMinutes: createBookingRuleSchema('maxBookingMinutes'),
    maxActiveBookings: createBookingRuleSchema('maxActiveBookings'),
    cancelCutoffHours: createBookingRuleSchema('cancelCutoffHours'),
    maxAdvanceDays: createBookingRuleSchema('maxAdvanceDays').nullable(),
  })
  .partial();

export const memberPatchSchema = z
  .object({
    role: z.enum(ROLES),
    permissions: z
      .array(z.enum(PERMISSIONS))
      .overwrite(permissions => PERMISSIONS.filter(permission => permissions.includes(permission))),
  })
  .partial();

export const groupSearchQuerySchema = pageQuerySchema.extend({search: searchSchema.default('')});

export type GroupInput = z.infer<typeof groupInputSchema>;
export type CreateGroupRequest = z.infer<typeof createGroupSchema>;
export type GroupPatch = z.infer<typeof groupPatchSchema>;
export type MemberPatch = z.infer<typeof memberPatchSchema>;
export type GroupSearchQuery = z.infer<typeof groupSearchQuerySchema>;
