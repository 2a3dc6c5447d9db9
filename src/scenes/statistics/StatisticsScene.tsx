import type {ReactNode} from 'react';
import {Screen} from '@/components/Screen/Screen';

export function StatisticsScene(): ReactNode {
  return <Screen />;
}
