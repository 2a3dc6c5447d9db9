import type {ReactNode} from 'react';
import {Header} from '@/components/Header/Header';
import {Screen} from '@/components/Screen/Screen';
import {useAppNavigation} from '../routes';
import {QueryContent} from './QueryContent';
import type {QueryState} from './useQueryState';

interface FormLoaderProps<Data> {
  title: string;
  state: QueryState<Data>;
  skeleton: ReactNode;
  /** Renders the whole form, with a header of its own. */
  children: (data: Data) => ReactNode;
}

/** Stands in for a form while the data that it opens with is loading, or has failed to load. */
export function FormLoader<Data>({title, ...contentProps}: FormLoaderProps<Data>): ReactNode {
  const navigation = useAppNavigation();
  const content = <QueryContent {...contentProps} />;
  if (contentProps.state.data !== undefined) {
    return content;
  }
  return (
    <Screen>
      <Header isForm title={title} onBack={navigation.goBack} />
      {content}
    </Screen>
  );
}
