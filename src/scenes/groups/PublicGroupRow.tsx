import type {GroupSummary} from '@tramline/domain';
import type {ReactNode} from 'react';
import {Button} from '@/components/Button/Button';
import {GroupAvatar} from '@/components/GroupAvatar/GroupAvatar';
import {ListRow} from '@/components/ListRow/ListRow';
import {showSuccessToast} from '@/components/Toast/Toast';
import {useRequestMembershipMutation} from '@/data/endpoints/entryRequests';
import {useIsOnline} from '@/data/hooks';
import {translate} from '@/i18n';
import {formatGroupCaption} from '@/i18n/groupText';
import {useIsCompactWidth} from '../shared/useIsCompactWidth';
import {useSubmit} from '../shared/useSubmit';

export function PublicGroupRow({group}: {group: GroupSummary}): ReactNode {
  const isOnline = useIsOnline();
  const isCompact = useIsCompactWidth();
  const [requestMembership] = useRequestMembershipMutation();
  const {submit, isSubmitting} = useSubmit(async () => {
    await requestMembership(group.id).unwrap();
    showSuccessToast(translate('groups.request.sent', {name: group.name}));
  });

  return (
    <ListRow
      leading={<GroupAvatar group={group} />}
      title={group.name}
      subtitle={formatGroupCaption(group)}
      trailing={
        <Button
          variant="secondary"
          size="small"
          label={translate(isCompact ? 'groups.request.sendShort' : 'groups.request.send')}
          accessibilityLabel={translate('groups.request.sendLabel', {name: group.name})}
          isLoading={isSubmitting}
          isDisabled={!isOnline}
          onPress={submit}
        />
      }
    />
  );
}
