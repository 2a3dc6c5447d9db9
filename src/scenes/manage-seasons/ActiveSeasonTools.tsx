import {listPlayerProgress, listUnconfirmedFixtures, type Season} from '@tramline/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Flag from 'lucide-react-native/icons/flag';
import Users from 'lucide-react-native/icons/users';
import type {ReactNode} from 'react';
import {DateSheet} from '@/components/DateSheet/DateSheet';
import {IconTile} from '@/components/IconTile/IconTile';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import {SectionHeader} from '@/components/SectionHeader/SectionHeader';
import {translate} from '@/i18n';
import {formatFullDate, getToday} from '@/i18n/dates';
import {UnconfirmedResultRow} from '../barrage/fixtures/UnconfirmedResultRow';
import {PlayerProgressRow} from '../season-players/PlayerProgressRow';
import {ProgressCard} from './ProgressCard';
import type {ManageSeasonsViewModel} from './useManageSeasonsViewModel';

const MAX_LISTED_PLAYER_COUNT = 5;

interface ActiveSeasonToolsProps {
  season: Season;
  viewModel: ManageSeasonsViewModel;
}

export function ActiveSeasonTools({season, viewModel}: ActiveSeasonToolsProps): ReactNode {
  const {endDateSheet} = viewModel;
  const unconfirmedFixtures = listUnconfirmedFixtures(season);
  const playersWithFixtures = listPlayerProgress(season).filter(({openCount}) => openCount > 0);
  const openPlayers = (): void => viewModel.openPlayers(season.id);

  return (
    <>
      <ProgressCard season={season} onPress={() => viewModel.openBarrage(season.id)} />

      {unconfirmedFixtures.length > 0 && (
        <SectionHeader title={translate('barrage.manage.toConfirm')} />
      )}
      <ListGroup>
        {unconfirmedFixtures.map(fixture => (
          <UnconfirmedResultRow key={fixture.id} season={season} fixture={fixture} />
        ))}
      </ListGroup>

      <ListGroup>
        <ListRow
          leading={<IconTile icon={Users} />}
          title={translate('barrage.manage.players')}
          subtitle={translate('barrage.manage.playersHint')}
          onPress={openPlayers}
        />
        <ListRow
          leading={<IconTile icon={CalendarClock} />}
          title={translate('barrage.manage.endDate')}
          subtitle={formatFullDate(season.endsOn)}
          onPress={viewModel.isOnline ? endDateSheet.open : undefined}
        />
        <ListRow
          leading={
            <IconTile icon={Flag} tone={season.endsOn < getToday() ? 'warning' : 'neutral'} />
          }
          title={translate('barrage.close.title')}
          subtitle={translate('barrage.close.hint')}
          onPress={() => viewModel.openCloseSeason(season.id)}
        />
      </ListGroup>

      {playersWithFixtures.length > 0 && (
        <SectionHeader
          title={translate('barrage.manage.mostToPlay')}
          action={{label: translate('common.seeAll'), onPress: openPlayers}}
        />
      )}
      <ListGroup>
        {playersWithFixtures.slice(0, MAX_LISTED_PLAYER_COUNT).map(progress => (
          <PlayerProgressRow
            key={progress.player.profileId}
            seasonId={season.id}
            progress={progress}
          />
        ))}
      </ListGroup>

      <DateSheet
        controller={endDateSheet}
        title={translate('barrage.manage.endDate')}
        value={season.endsOn}
        minDate={season.startsOn}
        onChange={endsOn => viewModel.changeEndDate(season.id, endsOn)}
      />
    </>
  );
}
