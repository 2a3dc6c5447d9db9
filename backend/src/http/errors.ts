import type {ErrorCode, ErrorDetails, RuleViolation} from '@tramline/domain';
import type {ZodError} from 'zod';

const MAX_REPORTED_ISSUES = 20;

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

export function createNotFoundError(resourceName: string, id: string): HttpError {
  return new HttpError(404, 'not_found', `${resourceName} ${id} does not exist`);
}

/** Builds a 422 with the code of the first violation and the fields of all. */
export function createViolationError(violations: RuleViolation[]): HttpError {
  const fieldErrors = Object.fromEntries(violations.map(({field, message}) => [field, message]));
  const messages = violations.map(violation => violation.message);
  return new HttpError(422, violations[0]!.code, messages.join('; '), {fieldErrors});
}

export function assertNoViolations(violations: RuleViolation[]): void {
  if (violations.length > 0) {
    throw createViolationError(violations);
  }
}

export function convertZodError(error: ZodError): HttpError {
  return createViolationError(
    error.issues.slice(0, MAX_REPORTED_ISSUES).map(issue => {
      const field = issue.path.join('.') || 'body';
      return {code: 'invalid_input', field, message: `${field}: ${issue.message}`};
    }),
  );
}
