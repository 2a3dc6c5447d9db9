import type {ReactNode} from 'react';
import {OptionList} from '@/components/OptionList/OptionList';
import {translate} from '@/i18n';
import type {BookingStepProps} from './useBookingViewModel';

export function FixtureStep({booking: {openFixtures}, draft}: BookingStepProps): ReactNode {
  const options = openFixtures.map(({id, opponent}) => ({
    value: id,
    label: translate('agenda.against', {name: opponent.displayName}),
  }));
  return (
    <OptionList<string | null>
      label={translate('agenda.fixture')}
      options={[...options, {value: null, label: translate('agenda.noFixture')}]}
      value={draft.fixture?.id ?? null}
      onChange={fixtureId =>
        draft.linkFixture(openFixtures.find(({id}) => id === fixtureId) ?? null)
      }
    />
  );
}
