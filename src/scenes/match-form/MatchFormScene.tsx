import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactNode} from 'react';
import {Banner} from '@/components/Banner/Banner';
import {Button} from '@/components/Button/Button';
import {Header} from '@/components/Header/Header';
import {FormScreen} from '@/components/Screen/FormScreen';
import {translate, translateError} from '@/i18n';
import {preventScoreBreaks} from '@/i18n/lineBreaks';
import {DiscardSheet} from '../shared/DiscardSheet';
import {FixtureLinkRow} from './FixtureLinkRow';
import {PlayerSheet} from './lineup/PlayerSheet';
import {RecentPlayers} from './lineup/RecentPlayers';
import {MatchOptions} from './MatchOptions';
import {ResultCard} from './ResultCard';
import {RetirementRow} from './RetirementRow';
import {ScorePicker} from './score/ScorePicker';
import {ScoreGrid} from './ScoreGrid';
import {useMatchFormViewModel} from './useMatchFormViewModel';

export function MatchFormScene(): ReactNode {
  const viewModel = useMatchFormViewModel();
  const {lineupEntry, scoreEntry, decidedMatch, errorMessages, rejection, exit} = viewModel;
  const {cursor} = scoreEntry.draft;

  return (
    <FormScreen
      scrollRef={viewModel.scrollRef}
      header={
        <Header
          isForm
          title={translate(viewModel.isEdit ? 'matchForm.editTitle' : 'matchForm.newTitle')}
          onBack={exit.requestClose}
        />
      }
      footer={
        <Button
          label={translate('matchForm.save')}
          isLoading={viewModel.isSubmitting}
          onPress={viewModel.submit}
        />
      }>
      {rejection && <Banner tone="danger" icon={CircleAlert} message={translateError(rejection)} />}
      <MatchOptions viewModel={viewModel} />
      <ScoreGrid viewModel={viewModel} />
      {errorMessages.length > 0 && (
        <Banner tone="danger" icon={CircleAlert} message={errorMessages.map(preventScoreBreaks)} />
      )}
      <RecentPlayers entry={lineupEntry} />
      {cursor && <ScorePicker entry={scoreEntry} cursor={cursor} />}
      <FixtureLinkRow link={viewModel.fixtureLink} />
      {decidedMatch && <ResultCard match={decidedMatch} />}
      <RetirementRow entry={scoreEntry} />
      <PlayerSheet entry={lineupEntry} controller={viewModel.playerSheet} />
      <DiscardSheet exit={exit} />
    </FormScreen>
  );
}
