import {hasPermission, type Group} from '@tramline/domain';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type {ReactNode} from 'react';
import {IconTile} from '@/components/IconTile/IconTile';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import {translate} from '@/i18n';
import {describeConfirmationRule} from '@/i18n/groupText';
import {ManageSeasonsRow} from '../barrage/ManageSeasonsRow';
import {BookingRulesRow} from '../booking-rules/BookingRulesRow';
import {ManageCourtsRow} from '../courts/ManageCourtsRow';
import {useGroupNavigation} from '../group-home/useGroupNavigation';

export function ManagementLinks({group}: {group: Group}): ReactNode {
  const {openManageMembers, openSettings} = useGroupNavigation(group);
  const memberSummary = [
    translate('groups.memberCount', {count: group.memberCount}),
    translate('groupAdmin.members.adminCount', {count: group.adminCount}),
  ];
  const settingsSummary = [
    translate(`groups.visibility.${group.visibility}.label`),
    describeConfirmationRule(group.requireConfirmation).label,
  ];

  return (
    <ListGroup>
      {hasPermission(group, 'manage_members') && (
        <ListRow
          leading={<IconTile icon={Users} />}
          title={translate('groups.tabs.members')}
          subtitle={memberSummary.join(' · ')}
          onPress={openManageMembers}
        />
      )}
      {hasPermission(group, 'manage_courts') && <ManageCourtsRow group={group} />}
      {hasPermission(group, 'manage_barrage') && <ManageSeasonsRow group={group} />}
      {group.role === 'admin' && <BookingRulesRow group={group} />}
      {group.role === 'admin' && (
        <ListRow
          leading={<IconTile icon={Settings} />}
          title={translate('groupAdmin.form.editTitle')}
          subtitle={settingsSummary.join(' · ')}
          onPress={openSettings}
        />
      )}
    </ListGroup>
  );
}
