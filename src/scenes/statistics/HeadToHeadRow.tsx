import {countResults, type HeadToHead} from '@tramline/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {Avatar} from '@/components/Avatar/Avatar';
import {Icon} from '@/components/Icon/Icon';
import {Row} from '@/components/Layout/Layout';
import {ListRow} from '@/components/ListRow/ListRow';
import {Text} from '@/components/Text/Text';
import {translate} from '@/i18n';
import {formatRate} from '@/i18n/numbers';

interface HeadToHeadRowProps {
  headToHead: HeadToHead;
  onPress: () => void;
}

export function HeadToHeadRow({headToHead, onPress}: HeadToHeadRowProps): ReactNode {
  const {opponent, wins, losses, winRate} = headToHead;
  const summary = translate('statistics.headToHead.summary', {
    count: countResults(headToHead),
    rate: formatRate(winRate),
  });
  return (
    <ListRow
      leading={<Avatar player={opponent} />}
      title={opponent.displayName}
      subtitle={opponent.profileId ? summary : `${translate('match.guest')} · ${summary}`}
      trailing={
        <Row gap="xs">
          <Text variant="score">
            {wins}–{losses}
          </Text>
          <Icon icon={ChevronRight} color="textMuted" />
        </Row>
      }
      onPress={onPress}
    />
  );
}
