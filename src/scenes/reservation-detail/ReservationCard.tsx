import {computeDurationMinutes, parsePeriod, type Reservation} from '@tramline/domain';
import type {ReactNode} from 'react';
import {Badge} from '@/components/Badge/Badge';
import {CourtCard} from '@/components/CourtCard/CourtCard';
import {Column, Row} from '@/components/Layout/Layout';
import {Text} from '@/components/Text/Text';
import {translate} from '@/i18n';
import {formatLongDay} from '@/i18n/dates';
import {formatTimeRange, parseWallClock} from '@/i18n/groupTime';
import {formatCourtLabel, formatDuration, formatReservationTime} from '@/i18n/reservationText';
import type {Tone} from '@/theme/colors';
import {getReservationPhase, type ReservationPhase} from './reservationPhase';

const PHASE_TONES: Record<ReservationPhase, Tone> = {
  upcoming: 'primary',
  inProgress: 'primary',
  finished: 'neutral',
  cancelled: 'danger',
};

export function ReservationCard({
  reservation,
  now,
}: {
  reservation: Reservation;
  now: Date;
}): ReactNode {
  const {courtName, surface, blockReason, startsAt} = reservation;
  const phase = getReservationPhase(reservation, now);
  const duration = formatDuration(computeDurationMinutes(parsePeriod(reservation)));

  return (
    <CourtCard>
      <Column gap="lg">
        <Row>
          <Column isFlexible>
            <Text variant="overline" color="onCourtMuted" numberOfLines={2}>
              {formatCourtLabel(courtName, surface)}
            </Text>
          </Column>
          <Badge tone={PHASE_TONES[phase]} label={translate(`agenda.phases.${phase}`)} />
        </Row>
        <Column gap="xs">
          <Text role="heading" variant="title" color="onCourt">
            {blockReason ?? formatTimeRange(reservation)}
          </Text>
          <Text color="onCourtMuted">
            {blockReason === null
              ? `${formatLongDay(parseWallClock(startsAt).date)} · ${duration}`
              : formatReservationTime(reservation, now)}
          </Text>
        </Column>
      </Column>
    </CourtCard>
  );
}
