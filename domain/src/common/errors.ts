import type {AccountErrorCode} from '../accounts';
import type {CourtErrorCode} from '../courts';
import type {GroupErrorCode} from '../groups';
import type {MatchErrorCode} from '../matches';
import type {SeasonErrorCode} from '../seasons';

export type CommonErrorCode =
  | 'malformed_request'
  | 'unauthenticated'
  | 'forbidden'
  | 'not_found'
  | 'payload_too_large'
  | 'invalid_input'
  | 'rate_limited'
  | 'internal_error'
  | 'service_unavailable';

export type ErrorCode =
  | CommonErrorCode
  | AccountErrorCode
  | MatchErrorCode
  | GroupErrorCode
  | SeasonErrorCode
  | CourtErrorCode;

export interface ErrorDetails {
  /** Technical messages by field path, such as `sets.1`. */
  fieldErrors?: Record<string, string>;
  duplicateMatchId?: string;
}

export interface ErrorResponse {
  error: ErrorDetails & {code: ErrorCode; message: string};
}

/** A failed request as a client sees it. `status` is null when the API did not answer. */
export interface RequestError extends ErrorDetails {
  status: number | null;
  code: ErrorCode | 'network' | 'timeout' | 'storage';
}

/** Whether the resource is gone or forbidden, so that a retry cannot help. */
export function isAccessError({status}: RequestError): boolean {
  return status === 403 || status === 404 || status === 410;
}

export function isRetryableError({status}: RequestError): boolean {
  return status === null || status === 401 || status === 429 || status >= 500;
}

/** A breached rule. The server answers 422 with it, and the app translates its code. */
export interface RuleViolation<Code extends ErrorCode = ErrorCode> {
  code: Code;
  field: string;
  message: string;
}
