import type {ReactNode} from 'react';
import {Header} from '@/components/Header/Header';
import {ListGroupItem} from '@/components/ListGroup/ListGroupItem';
import {ListContent} from '@/components/Screen/ListContent';
import {Screen, ScreenToolbar} from '@/components/Screen/Screen';
import {ListSkeleton} from '@/components/Skeleton/Skeleton';
import {SearchField} from '@/components/TextField/SearchField';
import {translate} from '@/i18n';
import {OfflineBanner} from '../shared/OfflineBanner';
import {QueryContent} from '../shared/QueryContent';
import {NoPlayerFound} from './NoPlayerFound';
import {PlayerProgressRow} from './PlayerProgressRow';
import {useSeasonPlayersViewModel} from './useSeasonPlayersViewModel';

/** Every player of a season, those with most left to play first. */
export function SeasonPlayersScene(): ReactNode {
  const {seasonState, players, search, setSearch, goBack} = useSeasonPlayersViewModel();
  return (
    <Screen>
      <Header title={translate('barrage.manage.players')} onBack={goBack} />
      <OfflineBanner />
      <ScreenToolbar>
        <SearchField
          label={translate('barrage.manage.searchPlayers')}
          value={search}
          onChangeText={setSearch}
        />
      </ScreenToolbar>
      <QueryContent state={seasonState} skeleton={<ListSkeleton />}>
        {season => (
          <ListContent
            data={players}
            keyExtractor={({player}) => player.profileId}
            ListEmptyComponent={<NoPlayerFound onClear={() => setSearch('')} />}
            onRefresh={seasonState.refresh}
            renderItem={({item, index}) => (
              <ListGroupItem index={index} itemCount={players.length}>
                <PlayerProgressRow seasonId={season.id} progress={item} />
              </ListGroupItem>
            )}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
