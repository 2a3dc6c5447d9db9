import {canRemoveMember, isLastAdmin, type Group} from '@tramline/domain';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {Banner} from '@/components/Banner/Banner';
import {Button} from '@/components/Button/Button';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {Sheet} from '@/components/Sheet/Sheet';
import {useIsOnline, useProfile} from '@/data/hooks';
import {translate} from '@/i18n';
import {MemberRow} from '../group-home/MemberRow';
import {AccessFields} from './AccessFields';
import type {ManageMembersViewModel} from './useManageMembersViewModel';

interface MemberSheetProps {
  group: Group;
  viewModel: ManageMembersViewModel;
}

export function MemberSheet({group, viewModel}: MemberSheetProps): ReactNode {
  const {members, memberSheet, draftAccess, accessUpdate} = viewModel;
  const profileId = useProfile().id;
  const isOnline = useIsOnline();
  const member = memberSheet.payload;
  if (!member) {
    return <Sheet controller={memberSheet} />;
  }
  const isOwnMembership = member.profileId === profileId;
  const isAccessLocked = isLastAdmin(members.data?.items ?? [], member.profileId);
  const canEdit = group.role === 'admin' && !isAccessLocked;
  const canRemove = !isOwnMembership && canRemoveMember(group, member);

  return (
    <Sheet
      controller={memberSheet}
      footer={
        <>
          {canEdit && (
            <Button
              label={translate('common.save')}
              isLoading={accessUpdate.isSubmitting}
              isDisabled={!isOnline}
              onPress={() => accessUpdate.submit(member, draftAccess)}
            />
          )}
          {canRemove && (
            <Button
              variant="danger"
              label={translate('groupAdmin.members.remove')}
              isDisabled={!isOnline}
              onPress={() => viewModel.requestRemoval(member)}
            />
          )}
        </>
      }>
      <ListGroup>
        <MemberRow member={member} onPress={() => viewModel.openPlayer(member)} />
      </ListGroup>
      {canEdit && <AccessFields access={draftAccess} onChange={viewModel.setDraftAccess} />}
      {canEdit && isOwnMembership && draftAccess.role !== 'admin' && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={translate('groupAdmin.members.ownDemotion')}
        />
      )}
      {!canEdit && member.role === 'admin' && (
        <Banner
          tone="neutral"
          icon={Info}
          message={translate(
            isOwnMembership ? 'errors.last_admin' : 'groupAdmin.members.adminOnly',
          )}
        />
      )}
    </Sheet>
  );
}
