import type {Group} from '@tramline/domain';
import LogOut from 'lucide-react-native/icons/log-out';
import type {ReactNode} from 'react';
import {Button} from '@/components/Button/Button';
import {ConfirmSheet} from '@/components/Sheet/ConfirmSheet';
import {useSheet, type SheetHandle} from '@/components/Sheet/useSheet';
import {showSuccessToast} from '@/components/Toast/Toast';
import {useRemoveMemberMutation} from '@/data/endpoints/groups';
import {useIsOnline, useProfile} from '@/data/hooks';
import {translate} from '@/i18n';
import {useGroupNavigation} from '../group-home/useGroupNavigation';
import {useAppNavigation} from '../routes';
import {useSubmit} from '../shared/useSubmit';

function LastAdminSheet({group, controller}: {group: Group; controller: SheetHandle}): ReactNode {
  const {openManageMembers, openSettings} = useGroupNavigation(group);
  const isLastMember = group.memberCount === 1;
  return (
    <ConfirmSheet
      controller={controller}
      title={translate('groups.leave.lastAdminTitle')}
      message={translate(`groups.leave.${isLastMember ? 'lastMemberMessage' : 'lastAdminMessage'}`)}
      confirmLabel={translate(`groups.leave.${isLastMember ? 'openSettings' : 'chooseAdmin'}`)}
      confirmVariant="primary"
      onConfirm={() => controller.close().then(isLastMember ? openSettings : openManageMembers)}
    />
  );
}

export function LeaveGroupButton({group}: {group: Group}): ReactNode {
  const navigation = useAppNavigation();
  const profileId = useProfile().id;
  const isOnline = useIsOnline();
  const confirmSheet = useSheet();
  const lastAdminSheet = useSheet();
  const [removeMember] = useRemoveMemberMutation();
  const canLeave = group.role !== 'admin' || group.adminCount > 1;
  const {submit, isSubmitting} = useSubmit(async () => {
    // The sheet closes first: once the user has left, the scenes behind it lose their access.
    await confirmSheet.close();
    await removeMember({groupId: group.id, profileId}).unwrap();
    navigation.popToTop();
    showSuccessToast(translate('groups.leave.done', {name: group.name}));
  });

  return (
    <>
      <Button
        variant="danger"
        icon={LogOut}
        label={translate('groups.leave.action')}
        isLoading={isSubmitting}
        isDisabled={!isOnline}
        onPress={canLeave ? confirmSheet.open : lastAdminSheet.open}
      />
      <ConfirmSheet
        controller={confirmSheet}
        title={translate('groups.leave.title', {name: group.name})}
        message={translate('groups.leave.message')}
        confirmLabel={translate('groups.leave.confirm')}
        onConfirm={submit}
      />
      <LastAdminSheet group={group} controller={lastAdminSheet} />
    </>
  );
}
