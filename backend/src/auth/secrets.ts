import {createHash, randomBytes} from 'node:crypto';

// The library's defaults are Argon2id with the parameters that OWASP recommends.
export {hash as hashPassword, verify as verifyPassword} from '@node-rs/argon2';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function computeSha256(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}
