import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import type {ColorName} from '@/theme';
import {Icon} from '../Icon/Icon';
import {Column, Row} from '../Layout/Layout';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';
import {useStyles} from './styles';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  /** Replaces the chevron that a pressable row shows. */
  trailing?: ReactNode;
  /** Marks the user's own row. */
  isHighlighted?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  isHighlighted,
  onPress,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <Row gap="md" style={[styles.row, isHighlighted && styles.highlighted]}>
      {leading}
      <Column isFlexible>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing ?? (onPress && <Icon icon={ChevronRight} color="textMuted" />)}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}
