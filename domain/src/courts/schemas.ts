import {z} from 'zod';
import {createTextSchema, dateSchema, idSchema, MIN_DATE} from '../common/schemas';

export const SURFACES = ['clay', 'hard', 'grass', 'other'] as const;
export const SLOT_LENGTHS_MINUTES = [30, 60] as const;
export const MAX_COURT_COUNT = 50;
export const MAX_COURT_NAME_LENGTH = 40;
export const MAX_BLOCK_REASON_LENGTH = 80;
export const MAX_LINKED_PLAYER_COUNT = 3;
export const MAX_LISTED_RESERVATION_COUNT = 500;
export const DEFAULT_COURT_HOURS = {
  openingTime: '07:00',
  closingTime: '22:00',
  slotMinutes: 30,
} as const;

const wallClockTimeSchema = z
  .string()
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'must be HH:mm, from 00:00 to 24:00');
// These bounds keep the year at four digits in every time zone.
const MAX_DATE = '9999-01-01';
const instantSchema = z.iso
  .datetime({offset: true})
  .refine(
    instant => instant >= MIN_DATE && instant < MAX_DATE,
    `must be between ${MIN_DATE} and ${MAX_DATE}`,
  );

/** Checks types and ranges only; `validateOpeningHours` checks the rule. */
export const courtInputSchema = z.object({
  name: createTextSchema(1, MAX_COURT_NAME_LENGTH),
  surface: z.enum(SURFACES),
  openingTime: wallClockTimeSchema,
  closingTime: wallClockTimeSchema,
  slotMinutes: z.literal(SLOT_LENGTHS_MINUTES),
});

/** An `id` from the client makes a repeated post harmless. */
export const createCourtSchema = courtInputSchema
  .extend({id: idSchema})
  .partial({id: true, openingTime: true, closingTime: true, slotMinutes: true})
  .transform(input => ({...DEFAULT_COURT_HOURS, ...input}));

export const courtPatchSchema = courtInputSchema.extend({active: z.boolean()}).partial();

export const slotQuerySchema = z.object({date: dateSchema});

export const createReservationSchema = z
  .object({
    id: idSchema,
    courtId: idSchema,
    startsAt: instantSchema,
    endsAt: instantSchema,
    playerIds: z.array(idSchema).max(MAX_LINKED_PLAYER_COUNT).nullish(),
    fixtureId: idSchema.nullish(),
  })
  .refine(({startsAt, endsAt}) => Date.parse(endsAt) > Date.parse(startsAt), {
    path: ['endsAt'],
    message: 'must be after startsAt',
  });

/** Wall-clock values in the group's time zone, which only the server can convert to instants. */
export const blockPeriodSchema = z.object({
  startsOn: dateSchema,
  startTime: wallClockTimeSchema,
  endsOn: dateSchema,
  endTime: wallClockTimeSchema,
});

export const blockInputSchema = blockPeriodSchema.extend({
  reason: createTextSchema(1, MAX_BLOCK_REASON_LENGTH),
});

export const createBlockSchema = blockInputSchema.extend({
  id: idSchema,
  /** The bookings under the block that the caller has seen, and agrees to cancel. */
  cancelReservationIds: z.array(idSchema).max(MAX_LISTED_RESERVATION_COUNT).default([]),
});

export type Surface = (typeof SURFACES)[number];
export type CourtInput = z.infer<typeof courtInputSchema>;
export type CreateCourtRequest = z.infer<typeof createCourtSchema>;
export type CourtPatch = z.infer<typeof courtPatchSchema>;
export type CreateReservationRequest = z.infer<typeof createReservationSchema>;
export type BlockPeriod = z.infer<typeof blockPeriodSchema>;
export type BlockInput = z.infer<typeof blockInputSchema>;
export type CreateBlockRequest = z.infer<typeof createBlockSchema>;
