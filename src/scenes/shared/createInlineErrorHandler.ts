import type {RequestError} from '@tramline/domain';
import type {FieldPath, FieldValues, UseFormSetError} from 'react-hook-form';
import {SERVER_ERROR_TYPE} from '@/components/TextField/TextField';
import {translateError} from '@/i18n';

/** Builds the `showInlineError` of `useSubmit` from the field that each error code concerns. */
export function createInlineErrorHandler<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  fieldsByErrorCode: Partial<Record<RequestError['code'], FieldPath<Values>>>,
): (error: RequestError) => boolean {
  return error => {
    const field = fieldsByErrorCode[error.code];
    if (field) {
      // The focus scrolls the field and its error into view.
      setError(
        field,
        {type: SERVER_ERROR_TYPE, message: translateError(error)},
        {shouldFocus: true},
      );
    }
    return field !== undefined;
  };
}
