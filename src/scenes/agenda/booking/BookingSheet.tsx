import type {ReactNode} from 'react';
import {Button} from '@/components/Button/Button';
import {Sheet} from '@/components/Sheet/Sheet';
import {SearchField} from '@/components/TextField/SearchField';
import {translate} from '@/i18n';
import {BookingFooter} from './BookingFooter';
import {FixtureStep} from './FixtureStep';
import {PlayersStep} from './PlayersStep';
import {SummaryStep} from './SummaryStep';
import type {BookingViewModel} from './useBookingViewModel';

/** One sheet shows all three steps, since a phone presents only one sheet at a time. */
export function BookingSheet({booking}: {booking: BookingViewModel}): ReactNode {
  const {sheet, draft} = booking;

  if (!draft) {
    return <Sheet controller={sheet} />;
  }

  const doneButton = (
    <Button label={translate('common.done')} onPress={() => draft.showStep('summary')} />
  );

  switch (draft.step) {
    case 'summary':
      return (
        <Sheet controller={sheet} footer={<BookingFooter booking={booking} draft={draft} />}>
          <SummaryStep booking={booking} draft={draft} />
        </Sheet>
      );
    case 'players':
      return (
        <Sheet
          isTall
          controller={sheet}
          title={translate('agenda.addPlayers')}
          toolbar={
            <SearchField
              label={translate('agenda.searchMembers')}
              value={draft.searchText}
              onChangeText={draft.setSearchText}
            />
          }
          footer={doneButton}>
          <PlayersStep booking={booking} draft={draft} />
        </Sheet>
      );
    case 'fixture':
      return (
        <Sheet controller={sheet} title={translate('agenda.linkFixture')} footer={doneButton}>
          <FixtureStep booking={booking} draft={draft} />
        </Sheet>
      );
  }
}
