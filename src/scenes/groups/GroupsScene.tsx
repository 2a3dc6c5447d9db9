import type {ReactNode} from 'react';
import {Screen} from '@/components/Screen/Screen';

export function GroupsScene(): ReactNode {
  return <Screen />;
}
