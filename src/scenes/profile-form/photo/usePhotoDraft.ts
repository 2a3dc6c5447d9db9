import {useState} from 'react';
import {useSheet, type SheetController} from '@/components/Sheet/useSheet';
import {useRemovePhotoMutation, useUploadPhotoMutation} from '@/data/endpoints/profile';
import {useProfile} from '@/data/hooks';
import type {LocalPhoto, PhotoSource, PickFailure} from '@/services/photoPicker';
import {useServices} from '@/services/ServicesContext';
import {useSubmit} from '../../shared/useSubmit';

export interface PhotoDraft {
  /** The stored photo's key, unless the user has removed or replaced that photo. */
  photoKey: string | null;
  pickedPhoto: LocalPhoto | undefined;
  hasChanges: boolean;
  /** Why the picker last returned no photo. */
  failure: PickFailure | undefined;
  sourceSheet: SheetController;
  pickPhoto: (source: PhotoSource) => Promise<void>;
  clearPhoto: () => void;
  dismissFailure: () => void;
  openPermissionSettings: () => void;
  savePhoto: () => Promise<void>;
}

/** The photo as the form shows it. Nothing reaches the server before `savePhoto`. */
export function usePhotoDraft(): PhotoDraft {
  const {photoPicker} = useServices();
  const storedPhotoKey = useProfile().photoKey;
  const sourceSheet = useSheet();
  const [uploadPhoto] = useUploadPhotoMutation();
  const [removePhoto] = useRemovePhotoMutation();
  const [pickedPhoto, setPickedPhoto] = useState<LocalPhoto>();
  const [isCleared, setIsCleared] = useState(false);
  const [failure, setFailure] = useState<PickFailure>();
  const isRemoval = isCleared && storedPhotoKey !== null;

  const {submit: pickPhoto} = useSubmit(async (source: PhotoSource) => {
    await sourceSheet.close();
    const result = await photoPicker.pickPhoto(source);
    setFailure(result.failure);
    if (!result.failure) {
      setPickedPhoto(result.photo);
    }
  });

  return {
    photoKey: pickedPhoto || isCleared ? null : storedPhotoKey,
    pickedPhoto,
    hasChanges: pickedPhoto !== undefined || isRemoval,
    failure,
    sourceSheet,
    pickPhoto,
    clearPhoto() {
      setPickedPhoto(undefined);
      setIsCleared(true);
    },
    dismissFailure: () => setFailure(undefined),
    openPermissionSettings: photoPicker.openPermissionSettings,
    async savePhoto() {
      if (pickedPhoto) {
        await uploadPhoto(pickedPhoto).unwrap();
      } else if (isRemoval) {
        await removePhoto().unwrap();
      }
    },
  };
}
