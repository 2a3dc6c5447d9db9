import type {Court} from '@tramline/domain';
import type {ReactNode} from 'react';
import {Button} from '@/components/Button/Button';
import {ConfirmSheet} from '@/components/Sheet/ConfirmSheet';
import {translate} from '@/i18n';
import {AffectedBookings} from '../reservations/AffectedBookings';
import type {CourtDetailViewModel} from './useCourtDetailViewModel';

interface CourtActivationProps {
  court: Court;
  viewModel: CourtDetailViewModel;
}

export function CourtActivation({court, viewModel}: CourtActivationProps): ReactNode {
  const {isOnline, deactivationSheet, deactivationReview, activeChange} = viewModel;
  const bookings = deactivationSheet.payload ?? [];

  return (
    <>
      {court.active ? (
        <Button
          variant="danger"
          label={translate('courts.deactivateCourt')}
          isDisabled={!isOnline}
          isLoading={deactivationReview.isSubmitting}
          onPress={deactivationReview.submit}
        />
      ) : (
        <Button
          label={translate('courts.activateCourt')}
          isDisabled={!isOnline}
          isLoading={activeChange.isSubmitting}
          onPress={() => activeChange.submit(true)}
        />
      )}
      <ConfirmSheet
        controller={deactivationSheet}
        title={translate('courts.deactivateTitle', {name: court.name})}
        message={translate('courts.deactivateMessage', {count: bookings.length})}
        confirmLabel={translate('courts.deactivate')}
        isLoading={activeChange.isSubmitting}
        cancelLabel={translate('courts.keepActive')}
        onConfirm={() => activeChange.submit(false)}>
        <AffectedBookings bookings={bookings} />
      </ConfirmSheet>
    </>
  );
}
