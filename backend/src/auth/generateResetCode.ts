import {randomInt} from 'node:crypto';
import {RESET_CODE_LENGTH} from '@tramline/domain';

export function generateResetCode(): string {
  return String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
}
