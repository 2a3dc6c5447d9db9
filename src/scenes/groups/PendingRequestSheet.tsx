import type {Group} from '@tramline/domain';
import type {ReactNode} from 'react';
import {ConfirmSheet} from '@/components/Sheet/ConfirmSheet';
import type {SheetController} from '@/components/Sheet/useSheet';
import {showSuccessToast} from '@/components/Toast/Toast';
import {useWithdrawRequestMutation} from '@/data/endpoints/entryRequests';
import {useIsOnline} from '@/data/hooks';
import {translate} from '@/i18n';
import {useSubmit} from '../shared/useSubmit';

export function PendingRequestSheet({controller}: {controller: SheetController<Group>}): ReactNode {
  const group = controller.payload;
  const isOnline = useIsOnline();
  const [withdrawRequest] = useWithdrawRequestMutation();
  const {submit, isSubmitting} = useSubmit(async (groupId: string) => {
    await withdrawRequest(groupId).unwrap();
    await controller.close();
    showSuccessToast(translate('groups.request.withdrawn'));
  });

  return (
    <ConfirmSheet
      controller={controller}
      title={translate('groups.request.pendingTitle')}
      message={translate('groups.request.pendingMessage', {name: group?.name})}
      confirmLabel={translate('groups.request.withdraw')}
      cancelLabel={translate('groups.request.keep')}
      isLoading={isSubmitting}
      isDisabled={!isOnline}
      onConfirm={() => submit(group!.id)}
    />
  );
}
