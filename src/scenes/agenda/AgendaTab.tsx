import type {Group} from '@tramline/domain';
import type {ReactNode} from 'react';

// PLACEHOLDER
export function AgendaTab(_props: {group: Group; fixtureId?: string}): ReactNode {
  return null;
}
