import moment from 'moment';
import {z} from 'zod';
import type {RuleViolation} from '../common/errors';
import {emailSchema, LANGUAGES, newPasswordSchema} from './schemas';

export const RESET_CODE_LENGTH = 6;
export const RESET_CODE_MINUTES = 15;
const MAX_RESET_ATTEMPTS = 5;

export const resetCodeRequestSchema = z.object({
  email: emailSchema,
  language: z.enum(LANGUAGES).nullish(),
});

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: z.string().trim().length(RESET_CODE_LENGTH).regex(/^\d*$/, 'must contain only digits'),
  password: newPasswordSchema,
});

export type ResetCodeRequest = z.infer<typeof resetCodeRequestSchema>;
export type PasswordReset = z.infer<typeof passwordResetSchema>;

export const EXPIRED_CODE_VIOLATION: RuleViolation = {
  code: 'reset_code_expired',
  field: 'code',
  message: `email has no unused code from the last ${RESET_CODE_MINUTES} minutes`,
};

export function computeResetCodeExpiry(now: Date): Date {
  return moment(now).add(RESET_CODE_MINUTES, 'minutes').toDate();
}

/** `attemptNumber` is 1 for the first attempt at a code. */
export function validateResetAttempt(attemptNumber: number, isCorrect: boolean): RuleViolation[] {
  if (isCorrect && attemptNumber <= MAX_RESET_ATTEMPTS) {
    return [];
  }
  if (attemptNumber >= MAX_RESET_ATTEMPTS) {
    const message = `code is locked after ${MAX_RESET_ATTEMPTS} wrong attempts`;
    return [{code: 'reset_code_locked', field: 'code', message}];
  }
  const message = `code is wrong in attempt ${attemptNumber} of ${MAX_RESET_ATTEMPTS}`;
  return [{code: 'reset_code_wrong', field: 'code', message}];
}
