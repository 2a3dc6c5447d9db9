import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Button, type ButtonAction} from '../Button/Button';
import {Card} from '../Card/Card';
import {CourtLines} from '../CourtCard/CourtLines';
import {Icon} from '../Icon/Icon';
import {Text} from '../Text/Text';
import {useStyles} from './styles';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: ButtonAction;
}

export function EmptyState({icon, title, message, action}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.court}>
        <CourtLines width={146} color="courtLineStrong" />
        <View style={styles.ball}>
          <Icon icon={icon} color="onPrimary" size={22} />
        </View>
      </View>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text color="textMuted" isCentered>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </Card>
  );
}
