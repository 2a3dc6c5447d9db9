import {zodResolver} from '@hookform/resolvers/zod';
import {
  courtInputSchema,
  DEFAULT_COURT_HOURS,
  validateOpeningHours,
  type CourtInput,
} from '@tramline/domain';
import {useState} from 'react';
import {useForm, type Control} from 'react-hook-form';
import {v4 as generateUuid} from 'uuid';
import {showErrorToast, showSuccessToast} from '@/components/Toast/Toast';
import {useCreateCourtMutation, useUpdateCourtMutation} from '@/data/endpoints/courts';
import {useIsOnline} from '@/data/hooks';
import {translate, translateError} from '@/i18n';
import {useRouteParams} from '../routes';
import {useFormExit, type FormExit} from '../shared/useFormExit';
import {useSubmit, type Submission} from '../shared/useSubmit';

const NEW_COURT_VALUES: CourtInput = {name: '', surface: 'clay', ...DEFAULT_COURT_HOURS};

interface CourtFormViewModel extends Submission {
  control: Control<CourtInput>;
  isEdit: boolean;
  isOnline: boolean;
  hoursError: string | undefined;
  exit: FormExit;
}

export function useCourtFormViewModel(): CourtFormViewModel {
  const {groupId, editedCourt} = useRouteParams<'CourtForm'>();
  const [createCourt] = useCreateCourtMutation();
  const [updateCourt] = useUpdateCourtMutation();
  const [newCourtId] = useState(() => generateUuid());
  const {control, handleSubmit, formState, watch} = useForm<CourtInput>({
    resolver: zodResolver(courtInputSchema),
    defaultValues: editedCourt ?? NEW_COURT_VALUES,
  });
  const exit = useFormExit(formState.isDirty);
  const [hoursViolation] = validateOpeningHours(watch());

  async function saveCourt(input: CourtInput): Promise<void> {
    if (hoursViolation) {
      return showErrorToast(translateError(hoursViolation));
    }
    const request = editedCourt
      ? updateCourt({...input, courtId: editedCourt.id})
      : createCourt({...input, groupId, id: newCourtId});
    await request.unwrap();
    exit.closeForm();
    showSuccessToast(translate('courts.saved'));
  }

  return {
    ...useSubmit(handleSubmit(saveCourt)),
    control,
    isEdit: editedCourt !== undefined,
    isOnline: useIsOnline(),
    hoursError: hoursViolation && translateError(hoursViolation),
    exit,
  };
}
