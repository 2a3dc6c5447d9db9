import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import type {ReactNode} from 'react';
import {Chip} from '@/components/Chip/Chip';
import {ChipRow} from '@/components/Chip/ChipRow';
import {IconTile} from '@/components/IconTile/IconTile';
import {Column} from '@/components/Layout/Layout';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import {SegmentedControl} from '@/components/SegmentedControl/SegmentedControl';
import {Text} from '@/components/Text/Text';
import {translate} from '@/i18n';
import {formatLongDay} from '@/i18n/dates';
import {formatTimeRange, parseWallClock} from '@/i18n/groupTime';
import {formatCourtLabel, formatDuration} from '@/i18n/reservationText';
import type {BookingDraft} from './useBookingDraft';
import type {BookingStepProps} from './useBookingViewModel';

const MAX_SEGMENT_COUNT = 4;

function DurationSelector({draft}: {draft: BookingDraft}): ReactNode {
  const options = draft.options.map(({durationMinutes, endsAt}) => ({
    value: endsAt,
    label: formatDuration(durationMinutes),
  }));

  if (options.length <= MAX_SEGMENT_COUNT) {
    return (
      <SegmentedControl
        label={translate('agenda.duration')}
        options={options}
        value={draft.endsAt}
        onChange={draft.setEnd}
      />
    );
  }
  return (
    <ChipRow>
      {options.map(({value, label}) => (
        <Chip
          key={value}
          label={label}
          isSelected={value === draft.endsAt}
          onPress={() => draft.setEnd(value)}
        />
      ))}
    </ChipRow>
  );
}

export function SummaryStep({booking, draft}: BookingStepProps): ReactNode {
  const {court, slot, endsAt, players, fixture} = draft;
  const playerNames = players.map(player => player.displayName).join(', ');

  return (
    <>
      <Column>
        <Text variant="overline" color="textMuted">
          {`${formatCourtLabel(court.name, court.surface)} · ${formatLongDay(parseWallClock(slot.startsAt).date)}`}
        </Text>
        <Text role="heading" variant="title">
          {formatTimeRange({startsAt: slot.startsAt, endsAt})}
        </Text>
      </Column>
      {draft.options.length > 0 && <DurationSelector draft={draft} />}
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Users} tone={playerNames ? 'primary' : 'neutral'} />}
          title={translate(playerNames ? 'match.players' : 'agenda.addPlayers')}
          subtitle={playerNames || translate('agenda.optional')}
          onPress={() => draft.showStep('players')}
        />
        {(fixture || booking.openFixtures.length > 0) && (
          <ListRow
            leading={<IconTile icon={Trophy} tone={fixture ? 'primary' : 'neutral'} />}
            title={translate(fixture ? 'agenda.fixture' : 'agenda.linkFixture')}
            subtitle={
              fixture
                ? translate('agenda.against', {name: fixture.opponent.displayName})
                : translate('agenda.optional')
            }
            onPress={() => draft.showStep('fixture')}
          />
        )}
      </ListGroup>
    </>
  );
}
