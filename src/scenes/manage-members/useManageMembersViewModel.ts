import type {Group, List, Member, MemberAccess} from '@tramline/domain';
import {useState} from 'react';
import {useSheet, type SheetController} from '@/components/Sheet/useSheet';
import {showSuccessToast} from '@/components/Toast/Toast';
import {
  useGetMembersQuery,
  useRemoveMemberMutation,
  useUpdateMemberMutation,
} from '@/data/endpoints/groups';
import {translate} from '@/i18n';
import {useGroupNavigation} from '../group-home/useGroupNavigation';
import {useQueryState, type QueryState} from '../shared/useQueryState';
import {useSubmit, type Submission} from '../shared/useSubmit';

export interface ManageMembersViewModel {
  members: QueryState<List<Member>>;
  memberSheet: SheetController<Member>;
  removeSheet: SheetController<Member>;
  /** The unsaved role and permissions of the member in `memberSheet`. */
  draftAccess: MemberAccess;
  setDraftAccess: (access: MemberAccess) => void;
  accessUpdate: Submission<[Member, MemberAccess]>;
  removal: Submission<[Member]>;
  selectMember: (member: Member) => void;
  requestRemoval: (member: Member) => Promise<void>;
  openPlayer: (member: Member) => Promise<void>;
}

export function useManageMembersViewModel(group: Group): ManageMembersViewModel {
  const {openPlayer} = useGroupNavigation(group);
  const memberSheet = useSheet<Member>();
  const removeSheet = useSheet<Member>();
  const [draftAccess, setDraftAccess] = useState<MemberAccess>({role: 'member', permissions: []});
  const [updateMember] = useUpdateMemberMutation();
  const [removeMember] = useRemoveMemberMutation();

  return {
    members: useQueryState(useGetMembersQuery(group.id)),
    memberSheet,
    removeSheet,
    draftAccess,
    setDraftAccess,
    accessUpdate: useSubmit(async ({profileId, displayName}: Member, access: MemberAccess) => {
      await updateMember({groupId: group.id, profileId, ...access}).unwrap();
      await memberSheet.close();
      showSuccessToast(translate('groupAdmin.members.saved', {name: displayName}));
    }),
    removal: useSubmit(async ({profileId, displayName}: Member) => {
      await removeMember({groupId: group.id, profileId}).unwrap();
      await removeSheet.close();
      showSuccessToast(translate('groupAdmin.members.removed', {name: displayName}));
    }),
    selectMember(member) {
      setDraftAccess({role: member.role, permissions: member.permissions});
      memberSheet.open(member);
    },
    async requestRemoval(member) {
      await memberSheet.close();
      removeSheet.open(member);
    },
    async openPlayer(member) {
      await memberSheet.close();
      openPlayer(member);
    },
  };
}
