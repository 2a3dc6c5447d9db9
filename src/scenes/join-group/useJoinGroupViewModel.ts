import {zodResolver} from '@hookform/resolvers/zod';
import {skipToken} from '@reduxjs/toolkit/query';
import {
  inviteSchema,
  type Group,
  type GroupSummary,
  type Invite,
  type RequestError,
} from '@tramline/domain';
import {useCallback, useEffect} from 'react';
import {useForm, useWatch, type Control} from 'react-hook-form';
import {SERVER_ERROR_TYPE} from '@/components/TextField/TextField';
import {showSuccessToast} from '@/components/Toast/Toast';
import {convertToRequestError} from '@/data/api';
import {useAcceptInviteMutation, useGetInvitingGroupQuery} from '@/data/endpoints/entryRequests';
import {useIsOnline, useOfflineData} from '@/data/hooks';
import {translate, translateError} from '@/i18n';
import {useRouteParams} from '../routes';
import {useFormExit, type FormExit} from '../shared/useFormExit';
import {useSubmit, type Submission} from '../shared/useSubmit';

interface JoinGroupViewModel extends Submission {
  control: Control<Invite>;
  /** The group that the typed code belongs to. */
  group: GroupSummary | undefined;
  status: 'none' | 'pending' | 'active';
  isCodePrefilled: boolean;
  isOnline: boolean;
  exit: FormExit;
}

function getJoinStatus(ownGroup?: Group): JoinGroupViewModel['status'] {
  if (!ownGroup) {
    return 'none';
  }
  return ownGroup.membershipStatus === 'active' ? 'active' : 'pending';
}

export function useJoinGroupViewModel(): JoinGroupViewModel {
  const {code = ''} = useRouteParams<'JoinGroup'>();
  const [acceptInvite] = useAcceptInviteMutation();
  const {control, handleSubmit, formState, setError, clearErrors} = useForm<Invite>({
    resolver: zodResolver(inviteSchema),
    values: {code},
  });
  const exit = useFormExit(formState.isDirty);
  const invite = inviteSchema.safeParse(useWatch({control})).data;
  const groupQuery = useGetInvitingGroupQuery(invite ?? skipToken);
  const group = groupQuery.isError ? undefined : groupQuery.currentData;
  const ownGroup = useOfflineData('getGroups')?.items.find(({id}) => id === group?.id);

  const showCodeError = useCallback(
    (error: RequestError): boolean => {
      const isUnknownCode = error.code === 'invite_code_unknown';
      if (isUnknownCode) {
        setError('code', {type: SERVER_ERROR_TYPE, message: translateError(error)});
      }
      return isUnknownCode;
    },
    [setError],
  );

  useEffect(() => {
    if (groupQuery.error) {
      showCodeError(convertToRequestError(groupQuery.error));
    } else {
      clearErrors('code');
    }
  }, [groupQuery.error, showCodeError, clearErrors]);

  async function joinGroup(input: Invite): Promise<void> {
    const {id, name, membershipStatus} = await acceptInvite(input).unwrap();
    if (membershipStatus === 'active') {
      exit.replaceForm('GroupHome', {groupId: id});
    } else {
      exit.closeForm();
      showSuccessToast(translate('groups.request.sent', {name}));
    }
  }

  return {
    ...useSubmit(handleSubmit(joinGroup), showCodeError),
    control,
    group,
    status: getJoinStatus(ownGroup),
    isCodePrefilled: code !== '',
    isOnline: useIsOnline(),
    exit,
  };
}
