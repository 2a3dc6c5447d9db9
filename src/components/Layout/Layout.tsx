import type {ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {SPACING} from '@/theme';
import {styles} from './styles';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

export function Column({gap, isFlexible, style, ...props}: LayoutProps): ReactNode {
  return (
    <View style={[gap && {gap: SPACING[gap]}, isFlexible && styles.flexible, style]} {...props} />
  );
}

export function Row({gap = 'sm', style, ...props}: LayoutProps): ReactNode {
  return <Column gap={gap} style={[styles.row, style]} {...props} />;
}
