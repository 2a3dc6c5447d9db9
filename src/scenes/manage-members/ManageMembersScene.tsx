import type {Group} from '@tramline/domain';
import type {ReactNode} from 'react';
import {Header} from '@/components/Header/Header';
import {Screen} from '@/components/Screen/Screen';
import {ConfirmSheet} from '@/components/Sheet/ConfirmSheet';
import {ListSkeleton} from '@/components/Skeleton/Skeleton';
import {translate} from '@/i18n';
import {MemberList} from '../group-home/MemberList';
import {useGroupState} from '../group-home/useGroupState';
import {useAppNavigation, useRouteParams} from '../routes';
import {OfflineBanner} from '../shared/OfflineBanner';
import {QueryContent} from '../shared/QueryContent';
import {MemberSheet} from './MemberSheet';
import {useManageMembersViewModel} from './useManageMembersViewModel';

function ManagedMembers({group}: {group: Group}): ReactNode {
  const viewModel = useManageMembersViewModel(group);
  const {removeSheet, removal} = viewModel;

  return (
    <>
      <MemberList members={viewModel.members} onPressMember={viewModel.selectMember} />
      <MemberSheet group={group} viewModel={viewModel} />
      <ConfirmSheet
        controller={removeSheet}
        title={translate('groupAdmin.members.removeTitle', {
          name: removeSheet.payload?.displayName,
        })}
        message={translate('groupAdmin.members.removeMessage')}
        confirmLabel={translate('groupAdmin.members.removeConfirm')}
        isLoading={removal.isSubmitting}
        onConfirm={() => removal.submit(removeSheet.payload!)}
      />
    </>
  );
}

export function ManageMembersScene(): ReactNode {
  const navigation = useAppNavigation();
  const groupState = useGroupState(useRouteParams<'ManageMembers'>().groupId);

  return (
    <Screen>
      <Header title={translate('groups.tabs.members')} onBack={navigation.goBack} />
      <OfflineBanner message={translate('common.offlineActions')} />
      <QueryContent state={groupState} skeleton={<ListSkeleton />}>
        {group => <ManagedMembers group={group} />}
      </QueryContent>
    </Screen>
  );
}
