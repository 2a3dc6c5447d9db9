import type {RankingEntry, RegisteredPlayer} from '@tramline/domain';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/Avatar/Avatar';
import {CourtCard} from '@/components/CourtCard/CourtCard';
import {Text} from '@/components/Text/Text';
import {Touchable} from '@/components/Touchable/Touchable';
import {describeRankingEntry, formatPointCount} from './rankingText';
import {useStyles} from './styles';

/** The leader stands in the middle. */
const DISPLAY_ORDER = [1, 0, 2];

interface PodiumProps {
  /** A ranking that satisfies `hasPodium`. */
  entries: RankingEntry[];
  ownProfileId: string;
  onPressPlayer: (player: RegisteredPlayer) => void;
}

export function Podium({entries, ownProfileId, onPressPlayer}: PodiumProps): ReactNode {
  const styles = useStyles();
  return (
    <CourtCard style={styles.podium}>
      {DISPLAY_ORDER.map(index => {
        const entry = entries[index]!;
        const {player, rank, points} = entry;
        return (
          <Touchable
            key={player.profileId}
            aria-label={describeRankingEntry(entry)}
            onPress={() => onPressPlayer(player)}
            style={styles.podiumEntry}>
            <Avatar player={player} size={rank === 1 ? 72 : 54} />
            <View style={[styles.rankBadge, rank === 1 && styles.leaderBadge]}>
              <Text variant="badge" color="onPrimary">
                {rank}
              </Text>
            </View>
            <Text
              variant="label"
              color={player.profileId === ownProfileId ? 'primary' : 'onCourt'}
              numberOfLines={1}>
              {player.displayName}
            </Text>
            <Text variant="caption" color="onCourtMuted" isCentered>
              {formatPointCount(points)}
            </Text>
          </Touchable>
        );
      })}
    </CourtCard>
  );
}
