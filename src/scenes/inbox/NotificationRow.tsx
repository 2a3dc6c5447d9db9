import {CATEGORY_BY_EVENT_TYPE, type Notification} from '@tramline/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/Avatar/Avatar';
import {IconTile} from '@/components/IconTile/IconTile';
import {Column, Row} from '@/components/Layout/Layout';
import {Text} from '@/components/Text/Text';
import {Touchable} from '@/components/Touchable/Touchable';
import {translate} from '@/i18n';
import {formatLocalInstant} from '@/i18n/dates';
import {preventScoreBreaks} from '@/i18n/lineBreaks';
import {SIZE} from '@/theme';
import {describeNotification} from './describeNotification';
import {useStyles} from './styles';

const CATEGORY_TILES = {
  matches: {icon: Check, tone: 'primary'},
  groups: {icon: Users, tone: 'neutral'},
  barrage: {icon: Trophy, tone: 'primary'},
  reservations: {icon: Calendar, tone: 'info'},
} as const;

export function NotificationRow({
  notification,
  onPress,
}: {
  notification: Notification;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  const {event, actor, groupName, createdAt, isUnread} = notification;
  const category = CATEGORY_BY_EVENT_TYPE[event.type];
  const isAboutActor = category === 'matches' || event.type === 'entry_requested';
  const message = describeNotification(notification);
  const caption = [formatLocalInstant(createdAt), category !== 'groups' && groupName]
    .filter(Boolean)
    .join(' · ');
  const label = [isUnread && translate('inbox.unread'), message, caption].filter(Boolean).join(' ');
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <Row gap="md" style={styles.row}>
        {actor && isAboutActor ? (
          <Avatar player={actor} size={SIZE.touchTarget} />
        ) : (
          <IconTile {...CATEGORY_TILES[category]} />
        )}
        <Column isFlexible>
          <Text variant={isUnread ? 'bodyStrong' : 'body'}>{preventScoreBreaks(message)}</Text>
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        </Column>
        {isUnread && <View style={styles.unreadDot} />}
      </Row>
    </Touchable>
  );
}
