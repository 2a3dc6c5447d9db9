import {z} from 'zod';
import {createTextSchema} from '../common/schemas';

export const MAX_NAME_LENGTH = 40;
export const MIN_LEVEL = 1;
export const MAX_LEVEL = 7;
export const DEFAULT_LEVEL = 3.5;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export const DELETED_PLAYER_NAME = 'Deleted player';
export const LANGUAGES = ['en', 'pt'] as const;

export type AccountErrorCode =
  | 'email_taken'
  | 'invalid_credentials'
  | 'wrong_password'
  | 'too_many_reset_codes'
  | 'reset_code_wrong'
  | 'reset_code_expired'
  | 'reset_code_locked'
  | 'photo_unreadable'
  | 'photo_too_large'
  | 'starting_level_locked';

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

/** Keyboards differ in how they encode accents, so a password is normalized before it is hashed. */
const existingPasswordSchema = z.string().normalize('NFC').min(1).max(MAX_PASSWORD_LENGTH);

export const newPasswordSchema = existingPasswordSchema
  .min(MIN_PASSWORD_LENGTH)
  .regex(/\p{L}/u, 'must contain a letter')
  .regex(/\d/, 'must contain a digit');

export const signUpSchema = z.object({email: emailSchema, password: newPasswordSchema});
export const signInSchema = z.object({email: emailSchema, password: existingPasswordSchema});
export const refreshTokenSchema = z.object({refreshToken: z.string().min(1).max(200)});
export const accountDeletionSchema = z.object({password: existingPasswordSchema});

export const profileInputSchema = z.object({
  displayName: createTextSchema(2, MAX_NAME_LENGTH),
  hand: z.enum(['left', 'right']),
  startingLevel: z.number().min(MIN_LEVEL).max(MAX_LEVEL).multipleOf(0.1),
});
export const profilePatchSchema = profileInputSchema.partial();

export type Credentials = z.infer<typeof signInSchema>;
export type AccountDeletion = z.infer<typeof accountDeletionSchema>;
export type Language = (typeof LANGUAGES)[number];
export type ProfileInput = z.infer<typeof profileInputSchema>;
export type ProfilePatch = z.infer<typeof profilePatchSchema>;
export type Hand = ProfileInput['hand'];

export interface Session {
  profileId: string;
  accessToken: string;
  refreshToken: string;
}

export interface Profile {
  id: string;
  email: string;
  /** Null until Profile setup is saved. */
  displayName: string | null;
  hand: Hand;
  startingLevel: number;
  /** True once a match has changed the level. */
  isStartingLevelLocked: boolean;
  level: number;
  photoKey: string | null;
}
