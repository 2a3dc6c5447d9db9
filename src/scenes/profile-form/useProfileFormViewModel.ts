import {zodResolver} from '@hookform/resolvers/zod';
import {profileInputSchema, type Player, type ProfileInput} from '@tramline/domain';
import {useForm, useWatch, type Control} from 'react-hook-form';
import {useUpdateProfileMutation} from '@/data/endpoints/profile';
import {useAppDispatch, useIsOnline, useOwnPlayer, useProfile} from '@/data/hooks';
import {signOut} from '@/data/session/sessionThunks';
import {useFormExit, type FormExit} from '../shared/useFormExit';
import {useSubmit, type Submission} from '../shared/useSubmit';

interface ProfileFormViewModel extends Submission {
  control: Control<ProfileInput>;
  /** Whether this is the first save, straight after sign-up. */
  isSetup: boolean;
  isOnline: boolean;
  previewPlayer: Player;
  exit: FormExit;
  signOut: () => void;
}

export function useProfileFormViewModel(): ProfileFormViewModel {
  const dispatch = useAppDispatch();
  const {displayName, hand, startingLevel} = useProfile();
  const ownPlayer = useOwnPlayer();
  const [updateProfile] = useUpdateProfileMutation();
  const isSetup = displayName === null;
  const {control, handleSubmit, formState} = useForm<ProfileInput>({
    resolver: zodResolver(profileInputSchema),
    defaultValues: {displayName: displayName ?? '', hand, startingLevel},
  });
  const exit = useFormExit(formState.isDirty && !isSetup);

  async function saveProfile(input: ProfileInput): Promise<void> {
    await updateProfile(input).unwrap();
    // After Profile setup, the root navigator replaces this scene with Home.
    if (!isSetup) {
      exit.closeForm();
    }
  }

  return {
    ...useSubmit(handleSubmit(saveProfile)),
    control,
    isSetup,
    isOnline: useIsOnline(),
    previewPlayer: {...ownPlayer, displayName: useWatch({control, name: 'displayName'})},
    exit,
    signOut: () => dispatch(signOut()),
  };
}
