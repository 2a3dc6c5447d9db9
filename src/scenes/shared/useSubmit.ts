import {isRetryableError, type RequestError} from '@tramline/domain';
import {useEffect, useRef, useState} from 'react';
import {hideToast, showErrorToast} from '@/components/Toast/Toast';
import {convertToRequestError} from '@/data/api';
import {translateError} from '@/i18n';

export interface Submission<Arguments extends unknown[] = []> {
  submit: (...actionArguments: Arguments) => Promise<void>;
  isSubmitting: boolean;
}

/**
 * Runs a user's action once at a time, and reports its failure in a toast with Retry.
 * `showInlineError` returns true for an error that it has shown beside a field instead.
 */
export function useSubmit<Arguments extends unknown[] = []>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  showInlineError?: (error: RequestError) => boolean,
): Submission<Arguments> {
  const [isSubmitting, setIsSubmitting] = useState(false);
  const isRunning = useRef(false);
  const hasErrorToast = useRef(false);
  // Retry must send what the form holds when it is tapped, not what it held at the failure.
  const latestAction = useRef(action);
  useEffect(() => {
    latestAction.current = action;
  });

  function hideErrorToast(): void {
    if (hasErrorToast.current) {
      hasErrorToast.current = false;
      hideToast();
    }
  }
  useEffect(() => hideErrorToast, []);

  async function submit(...actionArguments: Arguments): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsSubmitting(true);
    hideErrorToast();
    try {
      await latestAction.current(...actionArguments);
    } catch (thrownValue) {
      const error = convertToRequestError(thrownValue);
      if (!showInlineError?.(error)) {
        hasErrorToast.current = true;
        showErrorToast(
          translateError(error),
          isRetryableError(error) ? () => submit(...actionArguments) : undefined,
        );
      }
    } finally {
      isRunning.current = false;
      setIsSubmitting(false);
    }
  }

  return {submit, isSubmitting};
}
