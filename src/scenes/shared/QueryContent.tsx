import type {ReactNode} from 'react';
import {ErrorState} from '@/components/EmptyState/ErrorState';
import {ScrollContent} from '@/components/Screen/ScrollContent';
import {useAppNavigation} from '../routes';
import type {QueryState} from './useQueryState';

interface QueryContentProps<Data> {
  state: QueryState<Data>;
  skeleton: ReactNode;
  /** Renders the loaded data, in a `ScrollContent` or a `ListContent` of its own. */
  children: (data: Data) => ReactNode;
}

/** The body of a screen in its loading, failed and loaded states. */
export function QueryContent<Data>({
  state: {data, error, refresh},
  skeleton,
  children,
}: QueryContentProps<Data>): ReactNode {
  const navigation = useAppNavigation();
  if (data !== undefined) {
    return children(data);
  }
  return (
    <ScrollContent>
      {error ? <ErrorState error={error} onRetry={refresh} onBack={navigation.goBack} /> : skeleton}
    </ScrollContent>
  );
}
