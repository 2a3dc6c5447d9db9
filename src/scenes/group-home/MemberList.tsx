import {includesName, type List, type Member} from '@tramline/domain';
import Search from 'lucide-react-native/icons/search';
import {useState, type ReactNode} from 'react';
import {EmptyState} from '@/components/EmptyState/EmptyState';
import {ListGroupItem} from '@/components/ListGroup/ListGroupItem';
import {ListContent} from '@/components/Screen/ListContent';
import {ScreenToolbar} from '@/components/Screen/Screen';
import {ListSkeleton} from '@/components/Skeleton/Skeleton';
import {SearchField} from '@/components/TextField/SearchField';
import {translate} from '@/i18n';
import {QueryContent} from '../shared/QueryContent';
import type {QueryState} from '../shared/useQueryState';
import {MemberRow} from './MemberRow';

interface MemberListProps {
  members: QueryState<List<Member>>;
  onPressMember: (member: Member) => void;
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
              scrollResetKey={searchText}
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
