import {hasPermission, isPastCancellationDeadline} from '@tramline/domain';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactNode} from 'react';
import {Banner} from '@/components/Banner/Banner';
import {Button} from '@/components/Button/Button';
import {Column} from '@/components/Layout/Layout';
import {translate} from '@/i18n';
import {formatDeadline} from '@/i18n/groupTime';
import {formatDuration} from '@/i18n/reservationText';
import {Note} from '../Note';
import type {BookingStepProps} from './useBookingViewModel';

/** Returns the group rule that prevents this booking, as a sentence, or null. */
function describeRefusal({booking, draft}: BookingStepProps): string | null {
  const {maxActiveBookings, maxBookingMinutes} = booking.group;
  if (draft.options.length === 0) {
    return translate('agenda.slotTooLong', {duration: formatDuration(maxBookingMinutes)});
  }
  if (booking.activeBookingCount >= maxActiveBookings) {
    return translate('agenda.quotaReached', {count: maxActiveBookings});
  }
  return null;
}

function BookingTerms({booking, draft: {slot}}: BookingStepProps): ReactNode {
  const quotaText = translate('agenda.quota', {
    number: booking.activeBookingCount + 1,
    max: booking.group.maxActiveBookings,
  });

  if (hasPermission(booking.group, 'manage_courts')) {
    return <Note icon={Info} text={`${quotaText} ${translate('agenda.cancelAnyTime')}`} />;
  }
  if (isPastCancellationDeadline(slot, booking.now)) {
    return (
      <Banner
        tone="warning"
        icon={TriangleAlert}
        message={`${translate('agenda.cannotBeCancelled')} ${quotaText}`}
      />
    );
  }
  const deadline = formatDeadline(slot.cancellableUntil);
  return <Note icon={Info} text={`${quotaText} ${translate('agenda.cancelUntil', {deadline})}`} />;
}

export function BookingFooter({booking, draft}: BookingStepProps): ReactNode {
  const {isOnline} = booking;
  const refusal = describeRefusal({booking, draft});

  return (
    <Column gap="md">
      {refusal ? (
        <Banner tone="warning" icon={TriangleAlert} message={refusal} />
      ) : (
        <BookingTerms booking={booking} draft={draft} />
      )}
      {!isOnline && <Banner tone="info" icon={WifiOff} message={translate('agenda.offline')} />}
      <Button
        label={translate('agenda.bookCourt')}
        isDisabled={!isOnline || refusal !== null}
        isLoading={booking.isSubmitting}
        onPress={booking.submit}
      />
      {hasPermission(booking.group, 'manage_courts') && (
        <Button
          variant="link"
          size="small"
          label={translate('agenda.blockInstead')}
          isDisabled={!isOnline}
          onPress={() => booking.openBlockForm(draft)}
        />
      )}
    </Column>
  );
}
