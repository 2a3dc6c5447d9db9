import {
  getPlayerKey,
  getStoredLevelChange,
  hasGuest,
  type LevelChange,
  type Match,
} from '@tramline/domain';
import type {ReactNode} from 'react';
import {Avatar} from '@/components/Avatar/Avatar';
import {LevelChangeBadge} from '@/components/LevelChangeBadge/LevelChangeBadge';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import {SectionHeader} from '@/components/SectionHeader/SectionHeader';
import {Text} from '@/components/Text/Text';
import {translate} from '@/i18n';
import {describePlayer} from '@/i18n/matchText';
import {describeLevelChange} from '@/i18n/numbers';
import {usePlayerLink} from '../player-detail/usePlayerLink';
import {useLevelPrediction, type LevelPrediction} from '../shared/useLevelPrediction';

interface LevelSection {
  title: string;
  /** By player index. */
  changes: (LevelChange | null)[];
  note?: string;
}

function buildLevelSection(match: Match, prediction: LevelPrediction | null): LevelSection {
  const storedChanges = match.players.map(getStoredLevelChange);
  if (storedChanges.some(change => change !== null)) {
    return {title: translate('statistics.levels.changed'), changes: storedChanges};
  }
  if (prediction) {
    const titleKey = match.status === 'confirmed' ? 'onceSynced' : 'onceConfirmed';
    return {
      title: translate(`statistics.levels.${titleKey}`),
      changes: prediction.changes,
      note: prediction.isEstimate ? translate('statistics.levels.estimate') : undefined,
    };
  }
  const note = hasGuest(match) ? translate('statistics.levels.withGuest') : undefined;
  return {title: translate('match.players'), changes: [], note};
}

export function MatchPlayers({match}: {match: Match}): ReactNode {
  const getPlayerLink = usePlayerLink(match.groupId);
  const {title, changes, note} = buildLevelSection(match, useLevelPrediction(match));

  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {match.players.map((player, playerIndex) => {
          const change = changes[playerIndex];
          return (
            <ListRow
              key={getPlayerKey(player)}
              leading={<Avatar player={player} />}
              title={player.displayName}
              subtitle={change ? describeLevelChange(change) : describePlayer(player)}
              trailing={change && <LevelChangeBadge {...change} />}
              onPress={getPlayerLink(player)}
            />
          );
        })}
      </ListGroup>
      {!!note && (
        <Text variant="caption" color="textMuted">
          {note}
        </Text>
      )}
    </>
  );
}
