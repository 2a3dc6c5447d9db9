import {getAuthor, type Match} from '@tramline/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import type {ReactNode} from 'react';
import {IconTile} from '@/components/IconTile/IconTile';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import {useActiveGroups} from '@/data/hooks';
import {translate} from '@/i18n';
import {formatFullDate} from '@/i18n/dates';
import {formatFixtureContext} from '@/i18n/seasonText';
import {useAppNavigation} from '../routes';
import {useFixtureSummary} from '../shared/useFixtureSummary';

/** The match's season or group. Only a member can open either. */
function GroupRow({match, groupId}: {match: Match; groupId: string}): ReactNode {
  const navigation = useAppNavigation();
  const isMember = useActiveGroups().some(({id}) => id === groupId);
  const fixture = useFixtureSummary(match.fixtureId);
  const groupName = match.groupName ?? translate('match.group');

  if (match.fixtureId === null) {
    return (
      <ListRow
        leading={<IconTile icon={Users} />}
        title={groupName}
        subtitle={translate('matchDetail.groupMatch')}
        onPress={isMember ? () => navigation.navigate('GroupHome', {groupId}) : undefined}
      />
    );
  }
  const params = {groupId, seasonId: fixture?.seasonId, divisionRank: fixture?.divisionRank};
  return (
    <ListRow
      leading={<IconTile icon={Trophy} />}
      title={fixture ? formatFixtureContext(fixture) : translate('barrage.title')}
      subtitle={groupName}
      onPress={isMember ? () => navigation.navigate('Barrage', params) : undefined}
    />
  );
}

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
      {match.groupId !== null && <GroupRow match={match} groupId={match.groupId} />}
    </ListGroup>
  );
}
