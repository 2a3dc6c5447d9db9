import {getAuthor, type Match} from '@tramline/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import Users from 'lucide-react-native/icons/users';
import type {ReactNode} from 'react';
import {IconTile} from '@/components/IconTile/IconTile';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import {translate} from '@/i18n';
import {formatFullDate} from '@/i18n/dates';

export function MatchFacts({match, profileId}: {match: Match; profileId: string}): ReactNode {
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={Calendar} />}
        title={formatFullDate(match.playedOn)}
        subtitle={
          match.createdBy === profileId
            ? translate('matchDetail.loggedByYou')
            : translate('matchDetail.loggedBy', {name: getAuthor(match).displayName})
        }
      />
      {match.groupName !== null && (
        <ListRow
          leading={<IconTile icon={Users} />}
          title={match.groupName}
          subtitle={translate('matchDetail.groupMatch')}
        />
      )}
    </ListGroup>
  );
}
