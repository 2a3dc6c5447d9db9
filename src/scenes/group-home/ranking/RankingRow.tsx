import type {RankingEntry} from '@tramline/domain';
import type {ReactNode} from 'react';
import {Avatar} from '@/components/Avatar/Avatar';
import {Row} from '@/components/Layout/Layout';
import {ListRow} from '@/components/ListRow/ListRow';
import {Text} from '@/components/Text/Text';
import {Touchable} from '@/components/Touchable/Touchable';
import {translate} from '@/i18n';
import {formatLevel} from '@/i18n/numbers';
import {describeRankingEntry} from './rankingText';
import {useStyles} from './styles';

interface RankingRowProps {
  entry: RankingEntry;
  isOwnRow: boolean;
  onPress: () => void;
}

export function RankingRow({entry, isOwnRow, onPress}: RankingRowProps): ReactNode {
  const styles = useStyles();
  const {player, rank, points, wins, losses} = entry;
  return (
    <Touchable aria-label={describeRankingEntry(entry)} onPress={onPress}>
      <ListRow
        isHighlighted={isOwnRow}
        leading={
          <Row>
            <Text variant="bodyStrong" color="textMuted" isCentered style={styles.rank}>
              {points > 0 ? rank : '–'}
            </Text>
            <Avatar player={player} />
          </Row>
        }
        title={player.displayName}
        subtitle={translate('groups.ranking.record', {
          wins,
          losses,
          level: formatLevel(player.level!),
        })}
        trailing={<Text variant="score">{points}</Text>}
      />
    </Touchable>
  );
}
