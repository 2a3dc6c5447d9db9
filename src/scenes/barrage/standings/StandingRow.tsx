import type {Standing} from '@tramline/domain';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/Avatar/Avatar';
import {Column, Row} from '@/components/Layout/Layout';
import {Text} from '@/components/Text/Text';
import {Touchable} from '@/components/Touchable/Touchable';
import {translate} from '@/i18n';
import {formatOrdinal} from '@/i18n/numbers';
import {useIsCompactWidth} from '../../shared/useIsCompactWidth';
import {MovementArrow} from './MovementArrow';
import {useStyles} from './styles';

interface StandingRowProps {
  standing: Standing;
  isOwn: boolean;
  onPress: () => void;
}

function formatDifference(difference: number): string {
  return difference > 0 ? `+${difference}` : String(difference).replace('-', '−');
}

function describeStanding(standing: Standing): string {
  const {rank, player, movement, movementZone} = standing;
  const totals = translate('barrage.standings.row', {
    ...standing,
    position: formatOrdinal(rank),
    name: player.displayName,
  });
  if (movementZone === 'stay') {
    return totals;
  }
  const outcome = movementZone
    ? translate(`barrage.movement.${movement ? 'closed' : 'active'}.${movementZone}`)
    : translate('barrage.withdrawn');
  return `${totals} ${outcome}`;
}

export function StandingRow({standing, isOwn, onPress}: StandingRowProps): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompactWidth();
  const {rank, player, playedCount, wins, losses, setDifference, points, isWithdrawn} = standing;
  const isFormerMember = player.level === null;

  return (
    <Touchable
      aria-label={describeStanding(standing)}
      disabled={isFormerMember}
      onPress={onPress}
      style={[styles.row, isOwn && styles.ownRow]}>
      <View style={styles.rank}>
        <Text variant="bodyStrong">{rank}</Text>
        <MovementArrow movement={standing.movementZone} />
      </View>
      <Row isFlexible>
        {!isCompact && <Avatar player={player} size={28} />}
        <Column isFlexible>
          <Text variant="bodyStrong" color={isWithdrawn ? 'textMuted' : 'text'} numberOfLines={1}>
            {player.displayName}
          </Text>
          {isWithdrawn && (
            <Text variant="small" color="textMuted">
              {translate('barrage.withdrawn')}
            </Text>
          )}
        </Column>
      </Row>
      <Text color="textMuted" style={styles.countCell}>
        {playedCount}
      </Text>
      <Text color="textMuted" style={styles.countCell}>
        {wins}
      </Text>
      <Text color="textMuted" style={styles.countCell}>
        {losses}
      </Text>
      <Text color="textMuted" style={styles.setsCell}>
        {formatDifference(setDifference)}
      </Text>
      <Text variant="score" style={styles.pointsCell}>
        {points}
      </Text>
    </Touchable>
  );
}
