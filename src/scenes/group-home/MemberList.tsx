import {includesName, type List, type Member} from '@tramline/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Search from 'lucide-react-native/icons/search';
import {useState, type ReactNode} from 'react';
import {AccessBadge} from '@/components/AccessBadge/AccessBadge';
import {Avatar} from '@/components/Avatar/Avatar';
import {EmptyState} from '@/components/EmptyState/EmptyState';
import {Icon} from '@/components/Icon/Icon';
import {Row} from '@/components/Layout/Layout';
import {ListGroupItem} from '@/components/ListGroup/ListGroupItem';
import {ListRow} from '@/components/ListRow/ListRow';
import {ListContent} from '@/components/Screen/ListContent';
import {ScreenToolbar} from '@/components/Screen/Screen';
import {ListSkeleton} from '@/components/Skeleton/Skeleton';
import {SearchField} from '@/components/TextField/SearchField';
import {useProfile} from '@/data/hooks';
import {translate} from '@/i18n';
import {formatMemberLevel} from '@/i18n/groupText';
import {QueryContent} from '../shared/QueryContent';
import type {QueryState} from '../shared/useQueryState';

interface MemberListProps {
  members: QueryState<List<Member>>;
  onPressMember: (member: Member) => void;
}

export function MemberRow({member, onPress}: {member: Member; onPress: () => void}): ReactNode {
  const level = formatMemberLevel(member);
  const isOwnRow = member.profileId === useProfile().id;
  return (
    <ListRow
      leading={<Avatar player={member} />}
      title={member.displayName}
      subtitle={isOwnRow ? `${translate('groups.members.you')} · ${level}` : level}
      trailing={
        <Row gap="xs">
          <AccessBadge access={member} />
          <Icon icon={ChevronRight} color="textMuted" />
        </Row>
      }
      onPress={onPress}
    />
  );
}

export function MemberList({members, onPressMember}: MemberListProps): ReactNode {
  const [searchText, setSearchText] = useState('');

  return (
    <QueryContent state={members} skeleton={<ListSkeleton rowCount={8} />}>
      {({items}) => {
        const results = items.filter(member => includesName(member.displayName, searchText));
        return (
          <>
            <ScreenToolbar>
              <SearchField
                label={translate('groups.members.search', {count: items.length})}
                value={searchText}
                onChangeText={setSearchText}
              />
            </ScreenToolbar>
            <ListContent
              data={results}
              keyExtractor={member => member.profileId}
              renderItem={({item, index}) => (
                <ListGroupItem index={index} itemCount={results.length}>
                  <MemberRow member={item} onPress={() => onPressMember(item)} />
                </ListGroupItem>
              )}
              ListEmptyComponent={
                <EmptyState
                  icon={Search}
                  title={translate('groups.members.noResultsTitle')}
                  message={translate('groups.members.noResultsMessage')}
                  action={{
                    label: translate('groups.resetSearch'),
                    onPress: () => setSearchText(''),
                  }}
                />
              }
              onRefresh={members.refresh}
            />
          </>
        );
      }}
    </QueryContent>
  );
}
