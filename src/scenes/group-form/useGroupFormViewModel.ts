import {zodResolver} from '@hookform/resolvers/zod';
import {
  groupInputSchema,
  NEW_GROUP_DEFAULTS,
  type Group,
  type GroupInput,
  type RequestError,
} from '@tramline/domain';
import {useState} from 'react';
import {useForm, type Control} from 'react-hook-form';
import {getTimeZone} from 'react-native-localize';
import {v4 as generateUuid} from 'uuid';
import {showSuccessToast} from '@/components/Toast/Toast';
import {useCreateGroupMutation, useUpdateGroupMutation} from '@/data/endpoints/groups';
import {useIsOnline} from '@/data/hooks';
import {translate} from '@/i18n';
import {useRouteParams} from '../routes';
import {useFormExit, type FormExit} from '../shared/useFormExit';
import {useSubmit, type Submission} from '../shared/useSubmit';

export interface GroupFormViewModel extends Submission {
  control: Control<GroupInput>;
  isNew: boolean;
  isOnline: boolean;
  /** Some phones report a zone that is not an IANA name, which the user must then correct. */
  isTimeZoneRejected: boolean;
  exit: FormExit;
  focusCity: () => void;
}

function buildDefaultValues(editedGroup?: Group): GroupInput {
  return editedGroup
    ? groupInputSchema.parse(editedGroup)
    : {name: '', city: '', timeZone: getTimeZone(), ...NEW_GROUP_DEFAULTS};
}

export function useGroupFormViewModel(): GroupFormViewModel {
  const {editedGroup} = useRouteParams<'GroupForm'>();
  const [createGroup] = useCreateGroupMutation();
  const [updateGroup] = useUpdateGroupMutation();
  const [newGroupId] = useState(() => generateUuid());
  const [isTimeZoneRejected, setIsTimeZoneRejected] = useState(false);
  const {control, handleSubmit, formState, setError, setFocus} = useForm<GroupInput>({
    resolver: zodResolver(groupInputSchema),
    defaultValues: buildDefaultValues(editedGroup),
  });
  const exit = useFormExit(formState.isDirty);

  async function saveGroup(input: GroupInput): Promise<void> {
    if (editedGroup) {
      await updateGroup({groupId: editedGroup.id, ...input}).unwrap();
      exit.closeForm();
      showSuccessToast(translate('groupAdmin.form.saved'));
    } else {
      const group = await createGroup({...input, id: newGroupId}).unwrap();
      exit.replaceForm('GroupHome', {groupId: group.id});
    }
  }

  function showTimeZoneError({fieldErrors}: RequestError): boolean {
    if (!fieldErrors?.timeZone) {
      return false;
    }
    setIsTimeZoneRejected(true);
    setError('timeZone', {type: 'validate'});
    return true;
  }

  return {
    ...useSubmit(handleSubmit(saveGroup), showTimeZoneError),
    control,
    isNew: !editedGroup,
    isOnline: useIsOnline(),
    isTimeZoneRejected,
    exit,
    focusCity: () => setFocus('city'),
  };
}
