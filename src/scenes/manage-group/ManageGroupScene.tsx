import {hasPermission} from '@tramline/domain';
import type {ReactNode} from 'react';
import {AccessBadge} from '@/components/AccessBadge/AccessBadge';
import {GroupCard} from '@/components/GroupCard/GroupCard';
import {Header} from '@/components/Header/Header';
import {Screen} from '@/components/Screen/Screen';
import {ScrollContent} from '@/components/Screen/ScrollContent';
import {ListSkeleton} from '@/components/Skeleton/Skeleton';
import {translate} from '@/i18n';
import {OfflineBanner} from '../shared/OfflineBanner';
import {QueryContent} from '../shared/QueryContent';
import {GroupDetails} from './GroupDetails';
import {InviteCard} from './InviteCard';
import {LeaveGroupButton} from './LeaveGroupButton';
import {ManagementLinks} from './ManagementLinks';
import {EntryRequests} from './requests/EntryRequests';
import {useManageGroupViewModel} from './useManageGroupViewModel';

/** Shows the controls that the user's permissions allow. Without any, it only describes the group. */
export function ManageGroupScene(): ReactNode {
  const {groupState, title, refresh, goBack} = useManageGroupViewModel();

  return (
    <Screen>
      <Header title={title} onBack={goBack} />
      <OfflineBanner message={translate('common.offlineActions')} />
      <QueryContent state={groupState} skeleton={<ListSkeleton />}>
        {group => (
          <ScrollContent onRefresh={refresh}>
            {group.role !== 'admin' && (
              <GroupCard group={group} badge={<AccessBadge access={group} />} />
            )}
            {hasPermission(group, 'manage_members') && <EntryRequests group={group} />}
            {group.role === 'admin' && <InviteCard group={group} />}
            <ManagementLinks group={group} />
            {group.role !== 'admin' && <GroupDetails group={group} />}
            <LeaveGroupButton group={group} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
