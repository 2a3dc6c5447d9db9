import type {Group} from '@tramline/domain';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {EmptyState} from '@/components/EmptyState/EmptyState';
import {MatchListSkeleton} from '@/components/MatchCard/MatchListSkeleton';
import {MatchList} from '@/components/MatchList/MatchList';
import {useProfile} from '@/data/hooks';
import {translate} from '@/i18n';
import {QueryContent} from '../shared/QueryContent';
import {useOpenMatch} from '../shared/useOpenMatch';
import {useGroupMatches} from './useGroupMatches';
import {useGroupNavigation} from './useGroupNavigation';

export function MatchesTab({group}: {group: Group}): ReactNode {
  const profileId = useProfile().id;
  const matches = useGroupMatches(group.id);
  const openMatch = useOpenMatch();
  const {openMatchForm} = useGroupNavigation(group);

  return (
    <QueryContent state={matches} skeleton={<MatchListSkeleton />}>
      {items => (
        <MatchList
          matches={items}
          ownProfileId={profileId}
          emptyState={
            <EmptyState
              icon={Plus}
              title={translate('groups.matches.emptyTitle')}
              message={translate('groups.matches.emptyMessage')}
              action={{label: translate('groups.matches.log'), onPress: openMatchForm}}
            />
          }
          footer={matches.footer}
          onPressMatch={openMatch}
          onEndReached={matches.loadNextPage}
          onRefresh={matches.refresh}
        />
      )}
    </QueryContent>
  );
}
