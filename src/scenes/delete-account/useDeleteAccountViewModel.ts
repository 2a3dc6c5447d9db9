import {zodResolver} from '@hookform/resolvers/zod';
import {accountDeletionSchema, type AccountDeletion} from '@tramline/domain';
import {useForm, type Control} from 'react-hook-form';
import {useSheet, type SheetController} from '@/components/Sheet/useSheet';
import {showSuccessToast} from '@/components/Toast/Toast';
import {useAppDispatch, useIsOnline, useProfile} from '@/data/hooks';
import {deleteAccount} from '@/data/session/sessionThunks';
import {translate} from '@/i18n';
import {useAppNavigation} from '../routes';
import {createInlineErrorHandler} from '../shared/createInlineErrorHandler';
import {useSubmit, type Submission} from '../shared/useSubmit';

interface DeleteAccountViewModel extends Submission {
  control: Control<AccountDeletion>;
  isOnline: boolean;
  confirmSheet: SheetController;
  requestConfirmation: () => void;
  goBack: () => void;
}

export function useDeleteAccountViewModel(): DeleteAccountViewModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const profile = useProfile();
  const confirmSheet = useSheet();
  const {control, getValues, handleSubmit, setError} = useForm<AccountDeletion>({
    resolver: zodResolver(accountDeletionSchema),
    defaultValues: {password: ''},
  });

  async function confirmDeletion(): Promise<void> {
    await confirmSheet.close();
    await dispatch(deleteAccount(profile.id, getValues('password')));
    showSuccessToast(translate('settings.deletion.done'));
  }

  return {
    ...useSubmit(
      confirmDeletion,
      createInlineErrorHandler(setError, {wrong_password: 'password', rate_limited: 'password'}),
    ),
    control,
    isOnline: useIsOnline(),
    confirmSheet,
    requestConfirmation: handleSubmit(() => confirmSheet.open()),
    goBack: navigation.goBack,
  };
}
