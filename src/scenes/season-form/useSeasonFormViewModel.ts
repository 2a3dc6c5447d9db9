import {zodResolver} from '@hookform/resolvers/zod';
import {
  DIVISION_SIZE_RANGE,
  seasonSettingsSchema,
  validateSeasonDraft,
  validateSeasonStart,
  type Season,
  type SeasonInput,
  type SeasonViolation,
} from '@tramline/domain';
import {useEffect, useState} from 'react';
import {useForm, useWatch, type Control} from 'react-hook-form';
import {BackHandler} from 'react-native';
import {useIsOnline} from '@/data/hooks';
import {translate, translateError} from '@/i18n';
import {getToday} from '@/i18n/dates';
import {useFormExit, type FormExit} from '../shared/useFormExit';
import {buildInitialSettings, shiftSeason, type FormSettings} from './initialSettings';
import {useAssignment, type Assignment} from './useAssignment';
import type {SeasonFormSource} from './useSeasonFormSource';
import {useSeasonSaving, type SeasonSaving} from './useSeasonSaving';

export const STEPS = ['settings', 'players', 'review'] as const;

const nameSchema = seasonSettingsSchema.pick({name: true});

export interface SeasonFormViewModel extends SeasonSaving {
  source: SeasonFormSource;
  step: (typeof STEPS)[number];
  nameControl: Control<{name: string}>;
  settings: FormSettings;
  assignment: Assignment;
  input: SeasonInput;
  /** What keeps the players step from being left. Empty until the user has tried. */
  playerErrors: string[];
  /** What keeps the season from starting, but not from being saved. */
  startErrors: string[];
  /** The season that must be closed before this one can start. */
  activeSeason: Season | null;
  isOnline: boolean;
  exit: FormExit;
  changeSettings: (patch: Partial<FormSettings>) => void;
  setStartsOn: (date: string) => void;
  setStep: (step: SeasonFormViewModel['step']) => void;
  submitSettings: () => void;
  submitPlayers: () => void;
  goBack: () => void;
}

function describeViolation({code, divisionIndex = 0}: SeasonViolation, input: SeasonInput): string {
  if (
    code !== 'division_too_large' &&
    code !== 'division_too_small' &&
    code !== 'movement_zones_overlap'
  ) {
    return translateError({code});
  }
  const values = {
    rank: divisionIndex + 1,
    min: DIVISION_SIZE_RANGE.min,
    max: input.playersPerDivision,
  };
  return translate(`seasonForm.violations.${code}`, values);
}

export function useSeasonFormViewModel(source: SeasonFormSource): SeasonFormViewModel {
  const {draft, previousSeason, members} = source;
  const [step, setStep] = useState<SeasonFormViewModel['step']>(draft ? 'review' : 'settings');
  const [initialSettings] = useState(() => buildInitialSettings(source, getToday()));
  const [settings, setSettings] = useState(initialSettings);
  const [hasTriedToReview, setHasTriedToReview] = useState(false);
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: {name: draft?.name ?? ''},
  });
  const {divisionCount, ...seasonSettings} = settings;
  const assignment = useAssignment(source, divisionCount);
  const exit = useFormExit(
    formState.isDirty || settings !== initialSettings || assignment.hasChanges,
  );

  const name = useWatch({control, name: 'name'});
  const input = {...seasonSettings, name, divisions: assignment.divisions};
  const memberIds = members.map(member => member.profileId);
  const draftErrors = validateSeasonDraft(input, memberIds).map(violation =>
    describeViolation(violation, input),
  );
  const previousStep = STEPS[STEPS.indexOf(step) - 1];

  useEffect(() => {
    if (!previousStep) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStep(previousStep);
      return true;
    });
    return () => subscription.remove();
  }, [previousStep]);

  return {
    ...useSeasonSaving(source, input, exit),
    source,
    step,
    nameControl: control,
    settings,
    assignment,
    input,
    playerErrors: hasTriedToReview ? draftErrors : [],
    startErrors: validateSeasonStart(input).map(violation => describeViolation(violation, input)),
    activeSeason: previousSeason?.status === 'active' ? previousSeason : null,
    isOnline: useIsOnline(),
    exit,
    changeSettings: patch => setSettings({...settings, ...patch}),
    setStartsOn: startsOn =>
      setSettings(
        startsOn > settings.endsOn ? shiftSeason(settings, startsOn) : {...settings, startsOn},
      ),
    setStep,
    submitSettings: () => handleSubmit(() => setStep('players'))(),
    submitPlayers: () => (draftErrors.length > 0 ? setHasTriedToReview(true) : setStep('review')),
    goBack: () => (previousStep ? setStep(previousStep) : exit.requestClose()),
  };
}
