import type {EntryRequest, List} from '@tramline/domain';
import {useSheet, type SheetController} from '@/components/Sheet/useSheet';
import {showSuccessToast} from '@/components/Toast/Toast';
import {
  useApproveRequestsMutation,
  useDecideRequestMutation,
  useGetEntryRequestsQuery,
} from '@/data/endpoints/entryRequests';
import {translate} from '@/i18n';
import {useQueryState, type QueryState} from '../../shared/useQueryState';
import {useSubmit, type Submission} from '../../shared/useSubmit';

interface EntryRequestsViewModel {
  requests: QueryState<List<EntryRequest>>;
  rejectSheet: SheetController<EntryRequest>;
  rejection: Submission<[EntryRequest]>;
  /** Holds the requests that the user saw, so that a later one is not approved unseen. */
  approveAllSheet: SheetController<EntryRequest[]>;
  bulkApproval: Submission<[EntryRequest[]]>;
  approveRequest: (request: EntryRequest) => Promise<void>;
}

export function useEntryRequestsViewModel(groupId: string): EntryRequestsViewModel {
  const rejectSheet = useSheet<EntryRequest>();
  const approveAllSheet = useSheet<EntryRequest[]>();
  const [decideRequest] = useDecideRequestMutation();
  const [approveRequests] = useApproveRequestsMutation();

  return {
    requests: useQueryState(useGetEntryRequestsQuery(groupId)),
    rejectSheet,
    rejection: useSubmit(async ({profileId, displayName}: EntryRequest) => {
      await decideRequest({groupId, profileId, decision: 'reject'}).unwrap();
      await rejectSheet.close();
      showSuccessToast(translate('groupAdmin.requests.done.reject', {name: displayName}));
    }),
    approveAllSheet,
    bulkApproval: useSubmit(async (requests: EntryRequest[]) => {
      await approveRequests(requests.map(({profileId}) => ({groupId, profileId}))).unwrap();
      await approveAllSheet.close();
      showSuccessToast(translate('groupAdmin.requests.allApproved'));
    }),
    async approveRequest({profileId, displayName}) {
      await decideRequest({groupId, profileId, decision: 'approve'}).unwrap();
      showSuccessToast(translate('groupAdmin.requests.done.approve', {name: displayName}));
    },
  };
}
