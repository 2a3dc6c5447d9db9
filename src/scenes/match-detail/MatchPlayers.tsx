import {getPlayerKey, type Match} from '@tramline/domain';
import type {ReactNode} from 'react';
import {Avatar} from '@/components/Avatar/Avatar';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import {SectionHeader} from '@/components/SectionHeader/SectionHeader';
import {translate} from '@/i18n';
import {describePlayer} from '@/i18n/matchText';

export function MatchPlayers({match}: {match: Match}): ReactNode {
  return (
    <>
      <SectionHeader title={translate('match.players')} />
      <ListGroup>
        {match.players.map(player => (
          <ListRow
            key={getPlayerKey(player)}
            leading={<Avatar player={player} />}
            title={player.displayName}
            subtitle={describePlayer(player)}
          />
        ))}
      </ListGroup>
    </>
  );
}
