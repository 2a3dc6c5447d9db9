import {getNextDivisionRank, type Division, type Season, type Standing} from '@tramline/domain';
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
  season: Season;
  /** Lists only the players who leave or enter the division of this rank. */
  onlyRank?: number;
}

interface PlayerMove extends Pick<Standing, 'player' | 'rank'> {
  movement: 'up' | 'down';
  divisionRank: number;
  nextRank: number;
}

function listMoves({rank: divisionRank, standings}: Division): PlayerMove[] {
  return standings.flatMap(({player, rank, movementZone: movement}) =>
    movement === 'up' || movement === 'down'
      ? {
          player,
          rank,
          movement,
          divisionRank,
          nextRank: getNextDivisionRank(divisionRank, movement),
        }
      : [],
  );
}

/** The players whom the season's standings move up or down. */
export function MovementList({title, season, onlyRank}: MovementListProps): ReactNode {
  const moves = season.divisions
    .flatMap(listMoves)
    .filter(move => !onlyRank || move.divisionRank === onlyRank || move.nextRank === onlyRank);

  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {moves.map(({player, rank, movement, divisionRank, nextRank}) => {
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
