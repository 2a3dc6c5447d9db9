import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {Header} from '@/components/Header/Header';
import {IconButton} from '@/components/IconButton/IconButton';
import {Screen} from '@/components/Screen/Screen';
import {Skeleton, SkeletonGroup} from '@/components/Skeleton/Skeleton';
import {translate} from '@/i18n';
import {useAppNavigation, useRouteParams} from '../routes';
import {DiscardSheet} from '../shared/DiscardSheet';
import {OfflineBanner} from '../shared/OfflineBanner';
import {QueryContent} from '../shared/QueryContent';
import {PlayersStep} from './PlayersStep';
import {ReviewStep} from './ReviewStep';
import {SettingsStep} from './SettingsStep';
import {StepIndicator} from './StepHeading';
import {useSeasonFormSource, type SeasonFormSource} from './useSeasonFormSource';
import {useSeasonFormViewModel} from './useSeasonFormViewModel';

const STEP_COMPONENTS = {settings: SettingsStep, players: PlayersStep, review: ReviewStep};

const SKELETON = (
  <SkeletonGroup>
    <Skeleton width="45%" height={56} />
    <Skeleton height={52} />
    <Skeleton height={130} />
    <Skeleton height={130} />
  </SkeletonGroup>
);

function SeasonForm({source, title}: {source: SeasonFormSource; title: string}): ReactNode {
  const viewModel = useSeasonFormViewModel(source);
  const {step, exit} = viewModel;
  const Step = STEP_COMPONENTS[step];

  const header = (
    <>
      <Header isForm={step === 'settings'} title={title} onBack={viewModel.goBack}>
        {step !== 'settings' && (
          <IconButton icon={X} label={translate('common.close')} onPress={exit.requestClose} />
        )}
      </Header>
      <OfflineBanner message={translate('common.offlineActions')} />
      <StepIndicator step={step} />
    </>
  );

  return (
    <>
      <Step viewModel={viewModel} header={header} />
      <DiscardSheet exit={exit} />
    </>
  );
}

export function SeasonFormScene(): ReactNode {
  const {draftId} = useRouteParams<'SeasonForm'>();
  const navigation = useAppNavigation();
  const sourceState = useSeasonFormSource();
  const title = translate(draftId ? 'seasonForm.editTitle' : 'seasonForm.newTitle');
  const content = (
    <QueryContent state={sourceState} skeleton={SKELETON}>
      {source => <SeasonForm source={source} title={title} />}
    </QueryContent>
  );

  // Once loaded, each step has its own screen and header.
  return sourceState.data ? (
    content
  ) : (
    <Screen>
      <Header isForm title={title} onBack={navigation.goBack} />
      {content}
    </Screen>
  );
}
