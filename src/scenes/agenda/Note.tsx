import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {Icon} from '@/components/Icon/Icon';
import {Column, Row} from '@/components/Layout/Layout';
import {Text} from '@/components/Text/Text';
import type {ColorName} from '@/theme/colors';

interface NoteProps {
  icon: LucideIcon;
  text: string;
  color?: ColorName;
}

export function Note({icon, text, color = 'textMuted'}: NoteProps): ReactNode {
  return (
    <Row>
      <Icon icon={icon} color={color} size={16} />
      <Column isFlexible>
        <Text variant="caption" color={color}>
          {text}
        </Text>
      </Column>
    </Row>
  );
}
