import {RESET_CODE_LENGTH} from '@tramline/domain';

/** Keeps the digits of `text`. A whole code that is pasted or autofilled replaces `currentCode`. */
export function parseCodeInput(text: string, currentCode: string): string {
  const digits = text.replace(/\D/g, '');
  const addedDigits = digits.startsWith(currentCode) ? digits.slice(currentCode.length) : digits;
  return (addedDigits.length >= RESET_CODE_LENGTH ? addedDigits : digits).slice(
    0,
    RESET_CODE_LENGTH,
  );
}
