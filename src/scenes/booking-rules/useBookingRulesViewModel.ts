import type {BookingRules} from '@tramline/domain';
import {useState} from 'react';
import {showSuccessToast} from '@/components/Toast/Toast';
import {useUpdateGroupMutation} from '@/data/endpoints/groups';
import {useIsOnline} from '@/data/hooks';
import {translate} from '@/i18n';
import {useRouteParams} from '../routes';
import {useFormExit, type FormExit} from '../shared/useFormExit';
import {useSubmit, type Submission} from '../shared/useSubmit';

interface BookingRulesViewModel extends Submission {
  rules: BookingRules;
  isOnline: boolean;
  exit: FormExit;
  changeRules: (change: Partial<BookingRules>) => void;
}

export function useBookingRulesViewModel(): BookingRulesViewModel {
  const {group} = useRouteParams<'BookingRules'>();
  const [updateGroup] = useUpdateGroupMutation();
  const [patch, setPatch] = useState<Partial<BookingRules>>({});
  const hasChanges = Object.entries(patch).some(
    ([rule, value]) => value !== group[rule as keyof BookingRules],
  );
  const exit = useFormExit(hasChanges);

  async function saveRules(): Promise<void> {
    await updateGroup({...patch, groupId: group.id}).unwrap();
    exit.closeForm();
    showSuccessToast(translate('courts.rules.saved'));
  }

  return {
    ...useSubmit(saveRules),
    rules: {...group, ...patch},
    isOnline: useIsOnline(),
    exit,
    changeRules: change => setPatch({...patch, ...change}),
  };
}
