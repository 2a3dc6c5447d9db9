import {hasPodium, PODIUM_SIZE, type Group} from '@tramline/domain';
import type {ReactNode} from 'react';
import {Column} from '@/components/Layout/Layout';
import {ListGroupItem} from '@/components/ListGroup/ListGroupItem';
import {ListContent} from '@/components/Screen/ListContent';
import {ListSkeleton, Skeleton} from '@/components/Skeleton/Skeleton';
import {useGetRankingQuery} from '@/data/endpoints/groups';
import {useProfile} from '@/data/hooks';
import {BarrageRow} from '../../barrage/BarrageRow';
import {QueryContent} from '../../shared/QueryContent';
import {useQueryState} from '../../shared/useQueryState';
import {useGroupNavigation} from '../useGroupNavigation';
import {useGroupRefresh} from '../useGroupRefresh';
import {EmptyRanking} from './EmptyRanking';
import {Podium} from './Podium';
import {PointsLegend} from './PointsLegend';
import {RankingRow} from './RankingRow';
import {useStyles} from './styles';

export function RankingTab({group}: {group: Group}): ReactNode {
  const styles = useStyles();
  const profileId = useProfile().id;
  const ranking = useQueryState(useGetRankingQuery(group.id));
  const refresh = useGroupRefresh(ranking);
  const {openPlayer} = useGroupNavigation(group);

  return (
    <QueryContent
      state={ranking}
      skeleton={
        <>
          <Skeleton height={66} />
          <Skeleton height={160} />
          <ListSkeleton />
        </>
      }>
      {({items}) => {
        const isPodiumShown = hasPodium(items);
        const ownEntry = items.find(entry => entry.player.profileId === profileId);
        const rows = isPodiumShown ? items.slice(PODIUM_SIZE) : items;
        return (
          <ListContent
            data={rows}
            keyExtractor={entry => entry.player.profileId}
            renderItem={({item, index}) => (
              <ListGroupItem index={index} itemCount={rows.length}>
                <RankingRow
                  entry={item}
                  isOwnRow={item === ownEntry}
                  onPress={() => openPlayer(item.player)}
                />
              </ListGroupItem>
            )}
            ListHeaderComponent={
              <Column gap="md" style={styles.listHeader}>
                <BarrageRow group={group} />
                {isPodiumShown && (
                  <Podium entries={items} ownProfileId={profileId} onPressPlayer={openPlayer} />
                )}
                {items.every(entry => entry.points === 0) && <EmptyRanking group={group} />}
                <PointsLegend ownEntry={ownEntry} />
              </Column>
            }
            onRefresh={refresh}
          />
        );
      }}
    </QueryContent>
  );
}
