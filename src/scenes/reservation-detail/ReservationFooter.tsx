import {isBooker, isParticipant, validateCancellation} from '@tramline/domain';
import type {ReactNode} from 'react';
import {Button} from '@/components/Button/Button';
import {ScreenFooter} from '@/components/Screen/Screen';
import {Text} from '@/components/Text/Text';
import {translate} from '@/i18n';
import {formatDeadline} from '@/i18n/groupTime';
import {getReservationKind, getReservationPhase} from './reservationPhase';
import type {ReservationSectionProps} from './useReservationDetailViewModel';

function ScoreFooter({reservation, viewModel}: ReservationSectionProps): ReactNode {
  if (!isParticipant(reservation, viewModel.profileId)) {
    return null;
  }
  const match = viewModel.findMatch(reservation);
  return (
    <ScreenFooter>
      {match ? (
        <Button
          variant="secondary"
          label={translate('agenda.seeMatch')}
          onPress={() => viewModel.openMatch(match.id)}
        />
      ) : (
        <Button
          label={translate('agenda.addScore')}
          onPress={() => viewModel.addScore(reservation)}
        />
      )}
    </ScreenFooter>
  );
}

function CancellationFooter({reservation, viewModel}: ReservationSectionProps): ReactNode {
  const {isCourtManager, now} = viewModel;
  if (!isCourtManager && !isBooker(reservation, viewModel.profileId)) {
    return null;
  }
  const isTooLate = validateCancellation(reservation, {isCourtManager, now}).length > 0;
  return (
    <ScreenFooter>
      {!isCourtManager && (
        <Text variant="caption" color="textMuted" isCentered>
          {isTooLate
            ? translate('errors.cancellation_cutoff_passed')
            : translate('agenda.cancelUntil', {
                deadline: formatDeadline(reservation.cancellableUntil),
              })}
        </Text>
      )}
      <Button
        variant="danger"
        label={translate(`agenda.cancellation.${getReservationKind(reservation)}.action`)}
        isDisabled={isTooLate || !viewModel.isOnline}
        onPress={viewModel.cancelSheet.open}
      />
    </ScreenFooter>
  );
}

export function ReservationFooter(props: ReservationSectionProps): ReactNode {
  switch (getReservationPhase(props.reservation, props.viewModel.now)) {
    case 'cancelled':
      return null;
    case 'finished':
      return <ScoreFooter {...props} />;
    default:
      return <CancellationFooter {...props} />;
  }
}
