import {z} from 'zod';

/** Without 0, 1 and L, which are easily misread, and without vowels, which could spell a word. */
export const INVITE_CODE_ALPHABET = '23456789BCDFGHJKMNPQRSTVWXYZ';
export const INVITE_CODE_LENGTH = 8;
const INVITE_LINK_PREFIX = 'tramline://invite/';

// Whitespace, and the hyphen with the dashes that keyboards substitute for it.
const SEPARATORS = /[\s\u2010-\u2015-]/g;

/** Also accepts a pasted invite message, which ends with the link. */
function normalizeInviteCode(text: string): string {
  const code = text.split(INVITE_LINK_PREFIX).pop()!;
  return code.replace(SEPARATORS, '').toUpperCase();
}

export function formatInviteCode(code: string): string {
  return `${code.slice(0, INVITE_CODE_LENGTH / 2)} ${code.slice(INVITE_CODE_LENGTH / 2)}`;
}

export function buildInviteLink(code: string): string {
  return INVITE_LINK_PREFIX + code;
}

export const inviteSchema = z.object({
  code: z
    .string()
    .overwrite(normalizeInviteCode)
    .length(INVITE_CODE_LENGTH)
    .regex(/^[A-Z0-9]*$/, 'must contain only letters and digits'),
});

export type Invite = z.infer<typeof inviteSchema>;
