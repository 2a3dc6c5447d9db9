import type {RequestError, SeasonInput} from '@tramline/domain';
import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';
import {useSheet, type SheetController} from '@/components/Sheet/useSheet';
import {showErrorToast, showSuccessToast} from '@/components/Toast/Toast';
import {
  useCreateSeasonMutation,
  useDeleteSeasonMutation,
  useEditSeasonMutation,
  useStartSeasonMutation,
} from '@/data/endpoints/seasons';
import {translate, translateError} from '@/i18n';
import type {FormExit} from '../shared/useFormExit';
import {useSubmit, type Submission} from '../shared/useSubmit';
import type {SeasonFormSource} from './useSeasonFormSource';

export interface SeasonSaving {
  saving: Submission;
  starting: Submission;
  deletion: Submission;
  deleteSheet: SheetController;
}

export function useSeasonSaving(
  {groupId, draft}: SeasonFormSource,
  input: SeasonInput,
  exit: FormExit,
): SeasonSaving {
  const [seasonId] = useState(() => draft?.id ?? generateUuid());
  const [createSeason] = useCreateSeasonMutation();
  const [editSeason] = useEditSeasonMutation();
  const [startSeason] = useStartSeasonMutation();
  const [deleteSeason] = useDeleteSeasonMutation();
  const deleteSheet = useSheet();

  /** Safe to repeat, since the phone cannot know whether an unanswered request was applied. */
  async function storeDraft(): Promise<void> {
    if (!draft) {
      await createSeason({...input, groupId, id: seasonId}).unwrap();
    }
    // A repeated post leaves the stored draft unchanged, so the edit always follows it.
    await editSeason({...input, seasonId}).unwrap();
  }

  function openSeason(): void {
    exit.replaceForm('Barrage', {groupId, seasonId}, {pop: true});
  }

  /** An unanswered request, or another organiser, has started the season, so the form has no use. */
  function handleAlreadyStarted(error: RequestError): boolean {
    const isStarted = error.code === 'season_already_started';
    if (isStarted) {
      openSeason();
      showErrorToast(translateError(error));
    }
    return isStarted;
  }

  async function saveDraft(): Promise<void> {
    await storeDraft();
    exit.closeForm();
    showSuccessToast(translate('seasonForm.draftSaved'));
  }

  async function sendStart(): Promise<void> {
    await storeDraft();
    await startSeason(seasonId).unwrap();
    openSeason();
    showSuccessToast(translate('seasonForm.started'));
  }

  async function deleteDraft(): Promise<void> {
    await deleteSeason(seasonId).unwrap();
    await deleteSheet.close();
    exit.closeForm();
    showSuccessToast(translate('seasonForm.draftDeleted'));
  }

  return {
    saving: useSubmit(saveDraft, handleAlreadyStarted),
    starting: useSubmit(sendStart, handleAlreadyStarted),
    deletion: useSubmit(deleteDraft),
    deleteSheet,
  };
}
