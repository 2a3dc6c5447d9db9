import {isAccessError, type RequestError} from '@tramline/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactNode} from 'react';
import {translate, translateError} from '@/i18n';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  error: RequestError;
  onRetry: () => void;
  onBack: () => void;
}

/** A failed read. It offers the way back when a retry cannot help. */
export function ErrorState({error, onRetry, onBack}: ErrorStateProps): ReactNode {
  const message = translateError(error);
  return isAccessError(error) ? (
    <EmptyState
      icon={Lock}
      title={translate('common.unavailable')}
      message={message}
      action={{label: translate('common.goBack'), onPress: onBack}}
    />
  ) : (
    <EmptyState
      icon={CloudOff}
      title={translate('common.loadFailed')}
      message={message}
      action={{label: translate('common.retry'), onPress: onRetry}}
    />
  );
}
