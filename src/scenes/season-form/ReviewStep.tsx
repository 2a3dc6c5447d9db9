import {buildPairings, getFirstName} from '@tramline/domain';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {Banner} from '@/components/Banner/Banner';
import {Button} from '@/components/Button/Button';
import {IconButton} from '@/components/IconButton/IconButton';
import {Row} from '@/components/Layout/Layout';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import {FormScreen} from '@/components/Screen/FormScreen';
import {ConfirmSheet} from '@/components/Sheet/ConfirmSheet';
import {translate} from '@/i18n';
import {formatDivision, formatMovementRules} from '@/i18n/seasonText';
import {StepHeading, type StepProps} from './StepHeading';
import {useStyles} from './styles';
import {SummaryCard} from './SummaryCard';
import type {SeasonFormViewModel} from './useSeasonFormViewModel';

function ReviewFooter({viewModel}: {viewModel: SeasonFormViewModel}): ReactNode {
  const styles = useStyles();
  const {saving, starting, isOnline} = viewModel;
  const canStart = viewModel.startErrors.length === 0 && !viewModel.activeSeason;
  return (
    <Row>
      <Button
        variant={canStart ? 'secondary' : 'primary'}
        label={translate('seasonForm.saveDraft')}
        isDisabled={!isOnline || starting.isSubmitting}
        isLoading={saving.isSubmitting}
        onPress={saving.submit}
        style={styles.action}
      />
      {canStart && (
        <Button
          label={translate('seasonForm.start')}
          isDisabled={!isOnline || saving.isSubmitting}
          isLoading={starting.isSubmitting}
          onPress={starting.submit}
          style={styles.action}
        />
      )}
    </Row>
  );
}

function StartNotice({viewModel}: {viewModel: SeasonFormViewModel}): ReactNode {
  const {startErrors, activeSeason} = viewModel;
  if (startErrors.length > 0) {
    return <Banner tone="warning" icon={TriangleAlert} message={startErrors} />;
  }
  const message = activeSeason
    ? translate('seasonForm.otherSeasonActive', {name: activeSeason.name})
    : translate('seasonForm.startHint');
  return <Banner tone={activeSeason ? 'info' : 'neutral'} icon={Info} message={message} />;
}

export function ReviewStep({viewModel, header}: StepProps): ReactNode {
  const {input, source, deleteSheet, deletion} = viewModel;
  const membersById = new Map(source.members.map(member => [member.profileId, member]));

  return (
    <FormScreen header={header} footer={<ReviewFooter viewModel={viewModel} />}>
      <StepHeading step="review">
        {source.draft && (
          <IconButton
            icon={Trash}
            label={translate('seasonForm.deleteDraft')}
            isDisabled={!viewModel.isOnline}
            onPress={deleteSheet.open}
          />
        )}
      </StepHeading>
      <SummaryCard input={input} />
      <StartNotice viewModel={viewModel} />
      <ListGroup>
        {input.divisions.map((profileIds, index) => (
          <ListRow
            key={index}
            title={`${formatDivision(index + 1)} · ${translate('barrage.fixtureCount', {count: buildPairings([profileIds]).length})}`}
            subtitle={profileIds
              .map(id => getFirstName(membersById.get(id)!.displayName))
              .join(', ')}
            onPress={() => viewModel.setStep('players')}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          title={translate('seasonForm.pointsSummary', input)}
          subtitle={input.divisions.length > 1 ? formatMovementRules(input) : undefined}
          onPress={() => viewModel.setStep('settings')}
        />
      </ListGroup>
      <ConfirmSheet
        controller={deleteSheet}
        title={translate('seasonForm.deleteTitle')}
        message={translate('seasonForm.deleteMessage')}
        confirmLabel={translate('common.delete')}
        isLoading={deletion.isSubmitting}
        onConfirm={deletion.submit}
      />
    </FormScreen>
  );
}
