import {isBooker, isParticipant, type SlotReservation} from '@tramline/domain';
import Ban from 'lucide-react-native/icons/ban';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/Avatar/Avatar';
import {Badge} from '@/components/Badge/Badge';
import {CourtCard} from '@/components/CourtCard/CourtCard';
import {Icon} from '@/components/Icon/Icon';
import {Column, Row} from '@/components/Layout/Layout';
import {Text} from '@/components/Text/Text';
import {Touchable} from '@/components/Touchable/Touchable';
import {useProfile} from '@/data/hooks';
import {translate} from '@/i18n';
import {formatDateTimeRange, formatTimeRange, isWithinOneDate} from '@/i18n/groupTime';
import {appendPlayerNames} from '@/i18n/reservationText';
import {AVATAR_SIZE, useStyles} from './styles';

interface SlotContentProps {
  reservation: SlotReservation;
  slotCount: number;
}

interface ReservedSlotProps extends SlotContentProps {
  today: string;
  onPress: () => void;
}

function BookingContent({
  reservation,
  slotCount,
  isOwn,
}: SlotContentProps & {isOwn: boolean}): ReactNode {
  const styles = useStyles();
  const {bookedBy, players, fixtureId} = reservation;
  const profileId = useProfile().id;
  const mutedColor = isOwn ? 'onCourtMuted' : 'textMuted';
  return (
    <>
      <Row gap="md">
        <Avatar player={bookedBy} size={AVATAR_SIZE} />
        <Column isFlexible>
          <Text variant="bodyStrong" color={isOwn ? 'onCourt' : 'text'} numberOfLines={1}>
            {isBooker(reservation, profileId)
              ? translate('agenda.yourBooking')
              : bookedBy.displayName}
          </Text>
          <Text variant="caption" color={mutedColor} numberOfLines={1}>
            {appendPlayerNames(formatTimeRange(reservation), players)}
          </Text>
        </Column>
        {isOwn && <Icon icon={ChevronRight} color={mutedColor} size={18} />}
      </Row>
      {fixtureId !== null && slotCount > 1 && (
        <Row style={styles.badgeRow}>
          <Badge tone="primary" icon={Trophy} label={translate('agenda.fixture')} />
        </Row>
      )}
    </>
  );
}

function BlockContent({
  reservation,
  slotCount,
  today,
}: SlotContentProps & {today: string}): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="md">
      <View style={styles.blockIcon}>
        <Icon icon={Ban} color="warning" />
      </View>
      <Column isFlexible>
        <Text variant="bodyStrong" color="warning" numberOfLines={1}>
          {translate('agenda.blockedFor', {reason: reservation.blockReason})}
        </Text>
        <Text variant="caption" color="warning" numberOfLines={slotCount}>
          {isWithinOneDate(reservation)
            ? formatTimeRange(reservation)
            : formatDateTimeRange(reservation, today)}
        </Text>
      </Column>
    </Row>
  );
}

function SlotCard({today, ...contentProps}: Omit<ReservedSlotProps, 'onPress'>): ReactNode {
  const styles = useStyles();
  const isOwn = isParticipant(contentProps.reservation, useProfile().id);
  const cardStyle = [styles.card, contentProps.slotCount === 1 && styles.singleSlotCard];

  if (contentProps.reservation.blockReason !== null) {
    return (
      <View style={[cardStyle, styles.blockCard]}>
        <BlockContent {...contentProps} today={today} />
      </View>
    );
  }
  const content = <BookingContent {...contentProps} isOwn={isOwn} />;
  return isOwn ? (
    <CourtCard style={cardStyle}>{content}</CourtCard>
  ) : (
    <View style={[cardStyle, styles.bookingCard]}>{content}</View>
  );
}

export function ReservedSlot({onPress, ...cardProps}: ReservedSlotProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.reservedSlot}>
      <SlotCard {...cardProps} />
    </Touchable>
  );
}
