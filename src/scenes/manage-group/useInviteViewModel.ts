import {buildInviteLink, formatInviteCode, type Group, type Invite} from '@tramline/domain';
import {useSheet, type SheetController} from '@/components/Sheet/useSheet';
import {showSuccessToast} from '@/components/Toast/Toast';
import {useGetInviteQuery, useReplaceInviteMutation} from '@/data/endpoints/entryRequests';
import {translate} from '@/i18n';
import {useServices} from '@/services/ServicesContext';
import {useQueryState, type QueryState} from '../shared/useQueryState';
import {useSubmit, type Submission} from '../shared/useSubmit';

interface InviteViewModel {
  invite: QueryState<Invite>;
  replaceSheet: SheetController;
  replacement: Submission;
  shareInvite: (code: string) => void;
}

export function useInviteViewModel(group: Group): InviteViewModel {
  const {sharing} = useServices();
  const replaceSheet = useSheet();
  const [replaceInvite] = useReplaceInviteMutation();

  function shareInvite(code: string): Promise<void> {
    const values = {name: group.name, code: formatInviteCode(code), link: buildInviteLink(code)};
    return sharing.shareText(translate('groupAdmin.invite.text', values));
  }

  return {
    invite: useQueryState(useGetInviteQuery(group.id)),
    replaceSheet,
    replacement: useSubmit(async () => {
      await replaceInvite(group.id).unwrap();
      await replaceSheet.close();
      showSuccessToast(translate('groupAdmin.invite.replaced'));
    }),
    shareInvite: useSubmit(shareInvite).submit,
  };
}
