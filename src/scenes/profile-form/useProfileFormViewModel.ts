import {zodResolver} from '@hookform/resolvers/zod';
import {
  isRetryableError,
  profileInputSchema,
  type Player,
  type ProfileInput,
} from '@tramline/domain';
import {useForm, useWatch, type Control} from 'react-hook-form';
import {showErrorToast} from '@/components/Toast/Toast';
import {convertToRequestError} from '@/data/api';
import {useUpdateProfileMutation} from '@/data/endpoints/profile';
import {useAppDispatch, useIsOnline, useOwnPlayer, useProfile} from '@/data/hooks';
import {signOut} from '@/data/session/sessionThunks';
import {translate, translateError} from '@/i18n';
import {useFormExit, type FormExit} from '../shared/useFormExit';
import {useSubmit, type Submission} from '../shared/useSubmit';
import {usePhotoDraft, type PhotoDraft} from './photo/usePhotoDraft';

interface ProfileFormViewModel extends Submission {
  control: Control<ProfileInput>;
  /** Whether this is the first save, straight after sign-up. */
  isSetup: boolean;
  isOnline: boolean;
  previewPlayer: Player;
  photoDraft: PhotoDraft;
  /** The starting level, once it can no longer be changed. */
  lockedLevel: number | null;
  exit: FormExit;
  signOut: () => void;
}

/** Outlives the form, and so reports a failure in a toast of its own. */
function savePhotoInBackground(photoDraft: PhotoDraft): void {
  photoDraft.savePhoto().catch(thrownValue => {
    const error = convertToRequestError(thrownValue);
    if (isRetryableError(error)) {
      showErrorToast(translate('profile.photo.uploadFailed'), () =>
        savePhotoInBackground(photoDraft),
      );
    } else {
      showErrorToast(translateError(error));
    }
  });
}

export function useProfileFormViewModel(): ProfileFormViewModel {
  const dispatch = useAppDispatch();
  const {displayName, hand, startingLevel, isStartingLevelLocked} = useProfile();
  const photoDraft = usePhotoDraft();
  const ownPlayer = useOwnPlayer();
  const [updateProfile] = useUpdateProfileMutation();
  const isSetup = displayName === null;
  const {control, handleSubmit, formState} = useForm<ProfileInput>({
    resolver: zodResolver(profileInputSchema),
    defaultValues: {displayName: displayName ?? '', hand, startingLevel},
  });
  const exit = useFormExit((formState.isDirty || photoDraft.hasChanges) && !isSetup);

  async function saveProfile(input: ProfileInput): Promise<void> {
    await updateProfile(
      isStartingLevelLocked ? {...input, startingLevel: undefined} : input,
    ).unwrap();
    if (isSetup) {
      // The root navigator now replaces this scene with Home.
      savePhotoInBackground(photoDraft);
    } else {
      await photoDraft.savePhoto();
      exit.closeForm();
    }
  }

  return {
    ...useSubmit(handleSubmit(saveProfile)),
    control,
    isSetup,
    isOnline: useIsOnline(),
    previewPlayer: {...ownPlayer, displayName: useWatch({control, name: 'displayName'})},
    photoDraft,
    lockedLevel: isStartingLevelLocked ? startingLevel : null,
    exit,
    signOut: () => dispatch(signOut()),
  };
}
