import {MAX_BLOCK_REASON_LENGTH} from '@tramline/domain';
import type {ReactNode} from 'react';
import {Button} from '@/components/Button/Button';
import {Chip} from '@/components/Chip/Chip';
import {ChipRow} from '@/components/Chip/ChipRow';
import {Field} from '@/components/Field/Field';
import {Header} from '@/components/Header/Header';
import {Column} from '@/components/Layout/Layout';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {FormScreen} from '@/components/Screen/FormScreen';
import {ConfirmSheet} from '@/components/Sheet/ConfirmSheet';
import {TextField} from '@/components/TextField/TextField';
import {translate} from '@/i18n';
import {AffectedBookings} from '../reservations/AffectedBookings';
import {DiscardSheet} from '../shared/DiscardSheet';
import {OfflineBanner} from '../shared/OfflineBanner';
import {PeriodRow} from './PeriodRow';
import {useBlockFormViewModel} from './useBlockFormViewModel';

const SUGGESTED_REASONS = ['rain', 'lesson', 'repairs', 'tournament'] as const;

export function BlockFormScene(): ReactNode {
  const viewModel = useBlockFormViewModel();
  const {conflictSheet, exit, submit, isSubmitting} = viewModel;
  const conflicts = conflictSheet.payload ?? [];
  const reasons = SUGGESTED_REASONS.map(reason => translate(`courts.reasons.${reason}`));

  return (
    <FormScreen
      header={
        <>
          <Header
            isForm
            title={translate('courts.blockTitle', {name: viewModel.courtName})}
            onBack={exit.requestClose}
          />
          <OfflineBanner message={translate('common.offlineForm')} />
        </>
      }
      footer={
        <Button
          label={translate('courts.blockCourt')}
          isLoading={isSubmitting}
          isDisabled={!viewModel.isOnline}
          onPress={() => submit([])}
        />
      }>
      <Column gap="xl">
        <Column gap="md">
          <TextField
            control={viewModel.control}
            name="reason"
            label={translate('courts.reason')}
            placeholder={translate('courts.reasonPlaceholder')}
            invalidMessage={translate('courts.reasonInvalid')}
            autoComplete="off"
            maxLength={MAX_BLOCK_REASON_LENGTH}
            returnKeyType="done"
          />
          <ChipRow>
            {reasons.map(reason => (
              <Chip
                key={reason}
                label={reason}
                isSelected={reason === viewModel.values.reason}
                onPress={() => viewModel.setReason(reason)}
              />
            ))}
          </ChipRow>
        </Column>
        <Field
          label={translate('courts.period.label')}
          hint={translate('courts.period.hint')}
          error={viewModel.periodError}>
          <ListGroup>
            <PeriodRow bound="start" viewModel={viewModel} />
            <PeriodRow bound="end" viewModel={viewModel} />
          </ListGroup>
        </Field>
      </Column>
      <ConfirmSheet
        controller={conflictSheet}
        title={translate('courts.conflictsTitle', {count: conflicts.length})}
        message={translate('courts.conflictsMessage')}
        confirmLabel={translate('courts.cancelAndBlock')}
        cancelLabel={translate('common.keepEditing')}
        isLoading={isSubmitting}
        onConfirm={() => submit(conflicts)}>
        <AffectedBookings bookings={conflicts} />
      </ConfirmSheet>
      <DiscardSheet exit={exit} />
    </FormScreen>
  );
}
