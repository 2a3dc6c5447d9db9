import type {Group} from '@tramline/domain';
import type {ReactNode} from 'react';
import {useGetMembersQuery} from '@/data/endpoints/groups';
import {useQueryState} from '../shared/useQueryState';
import {MemberList} from './MemberList';
import {useGroupNavigation} from './useGroupNavigation';

export function MembersTab({group}: {group: Group}): ReactNode {
  const members = useQueryState(useGetMembersQuery(group.id));
  const {openPlayer} = useGroupNavigation(group);
  return <MemberList members={members} onPressMember={openPlayer} />;
}
