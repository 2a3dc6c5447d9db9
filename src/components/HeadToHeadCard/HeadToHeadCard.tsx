import {getFirstName, type HeadToHead, type Player} from '@tramline/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {translate} from '@/i18n';
import {Avatar} from '../Avatar/Avatar';
import {Card} from '../Card/Card';
import {Icon} from '../Icon/Icon';
import {Row} from '../Layout/Layout';
import {ProgressBar} from '../ProgressBar/ProgressBar';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';
import {styles} from './styles';

interface HeadToHeadCardProps {
  ownPlayer: Player;
  /** The user's results against the opponent. */
  headToHead: HeadToHead;
  onPress?: () => void;
}

export function HeadToHeadCard({ownPlayer, headToHead, onPress}: HeadToHeadCardProps): ReactNode {
  const {opponent, wins, losses, winRate} = headToHead;
  const label = translate('statistics.headToHead.label', {
    name: opponent.displayName,
    record: translate('statistics.record', {wins, losses}),
  });
  const card = (
    <Card>
      <Row style={styles.header}>
        <Text variant="overline" color="textMuted">
          {translate('statistics.headToHead.title')}
        </Text>
        {onPress && <Icon icon={ChevronRight} color="textMuted" size={16} />}
      </Row>
      <Row>
        <Row isFlexible>
          <Avatar player={ownPlayer} size={36} />
          <Text variant="bodyStrong" numberOfLines={1}>
            {translate('statistics.headToHead.you')}
          </Text>
        </Row>
        <Text variant="title" allowFontScaling={false}>
          {wins}{' '}
          <Text variant="title" allowFontScaling={false} color="textMuted">
            –
          </Text>{' '}
          {losses}
        </Text>
        <Row isFlexible style={styles.opponent}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {getFirstName(opponent.displayName)}
          </Text>
          <Avatar player={opponent} size={36} />
        </Row>
      </Row>
      {winRate === null ? (
        <Text variant="caption" color="textMuted" isCentered>
          {translate('statistics.headToHead.notPlayed')}
        </Text>
      ) : (
        <ProgressBar fraction={winRate / 100} />
      )}
    </Card>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress}>
      {card}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label}>
      {card}
    </View>
  );
}
