import {getNextDivisionRank, type Division} from '@tramline/domain';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/Avatar/Avatar';
import {Badge} from '@/components/Badge/Badge';
import {IconTile} from '@/components/IconTile/IconTile';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import {SectionHeader} from '@/components/SectionHeader/SectionHeader';
import {translate} from '@/i18n';
import {formatDivision, formatDivisionPosition} from '@/i18n/seasonText';
import {MOVEMENT_APPEARANCES} from './movementAppearance';

interface MovementListProps {
  title: string;
  divisions: Division[];
}

/** The players whom the standings of `divisions` move up or down. */
export function MovementList({title, divisions}: MovementListProps): ReactNode {
  const moves = divisions.flatMap(({rank: divisionRank, standings}) =>
    standings.flatMap(({player, rank, movementZone: movement}) =>
      movement === 'up' || movement === 'down' ? {player, rank, divisionRank, movement} : [],
    ),
  );

  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {moves.map(({player, rank, divisionRank, movement}) => {
          const nextRank = getNextDivisionRank(divisionRank, movement);
          const destination = translate(`barrage.movement.to.${movement}`, {rank: nextRank});
          return (
            <View
              key={player.profileId}
              accessible
              aria-label={`${player.displayName}: ${destination}`}>
              <ListRow
                leading={<Avatar player={player} />}
                title={player.displayName}
                subtitle={formatDivisionPosition(rank, divisionRank)}
                trailing={
                  <Badge {...MOVEMENT_APPEARANCES[movement]} label={formatDivision(nextRank)} />
                }
              />
            </View>
          );
        })}
        {moves.length === 0 && (
          <ListRow
            leading={<IconTile {...MOVEMENT_APPEARANCES.stay} />}
            title={translate('barrage.close.nobodyMoves')}
          />
        )}
      </ListGroup>
    </>
  );
}
