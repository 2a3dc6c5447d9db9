import type {ReactNode} from 'react';
import {Text as NativeText, type TextProps as NativeTextProps} from 'react-native';
import {MAX_FONT_SCALE, TYPOGRAPHY, useTheme, type ColorName, type TextVariant} from '@/theme';
import {styles} from './styles';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: TextProps): ReactNode {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        props.numberOfLines !== undefined && styles.truncatable,
        style,
      ]}
      {...props}
    />
  );
}
