import {countResults, getPlayerKey} from '@tramline/domain';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type {ReactNode} from 'react';
import {EmptyState} from '@/components/EmptyState/EmptyState';
import {TabHeader} from '@/components/Header/Header';
import {Column} from '@/components/Layout/Layout';
import {LevelHistoryCard} from '@/components/LevelChart/LevelHistoryCard';
import {ListGroupItem} from '@/components/ListGroup/ListGroupItem';
import {ListContent} from '@/components/Screen/ListContent';
import {Screen} from '@/components/Screen/Screen';
import {SectionHeader} from '@/components/SectionHeader/SectionHeader';
import {Skeleton, SkeletonGroup} from '@/components/Skeleton/Skeleton';
import {translate} from '@/i18n';
import {OfflineBanner} from '../shared/OfflineBanner';
import {QueryContent} from '../shared/QueryContent';
import {BreakdownCards} from './BreakdownCards';
import {HeadToHeadRow} from './HeadToHeadRow';
import {styles} from './styles';
import {useStatisticsViewModel} from './useStatisticsViewModel';

const SKELETON = (
  <SkeletonGroup>
    <Skeleton height={290} />
    <Skeleton height={84} />
    <Skeleton height={70} />
    <Skeleton height={180} />
  </SkeletonGroup>
);

export function StatisticsScene(): ReactNode {
  const {statisticsState, openHeadToHead, openMatchForm} = useStatisticsViewModel();

  return (
    <Screen>
      <TabHeader title={translate('statistics.title')} />
      <OfflineBanner />
      <QueryContent state={statisticsState} skeleton={SKELETON}>
        {statistics => (
          <ListContent
            data={statistics.headToHeads}
            keyExtractor={({opponent}) => getPlayerKey(opponent)}
            renderItem={({item, index}) => (
              <ListGroupItem index={index} itemCount={statistics.headToHeads.length}>
                <HeadToHeadRow headToHead={item} onPress={() => openHeadToHead(item.opponent)} />
              </ListGroupItem>
            )}
            ListHeaderComponent={
              <Column gap="md" style={styles.listHeader}>
                <LevelHistoryCard level={statistics.level} history={statistics.levelHistory} />
                {countResults(statistics) > 0 && (
                  <>
                    <BreakdownCards statistics={statistics} />
                    <SectionHeader title={translate('statistics.headToHead.title')} />
                  </>
                )}
              </Column>
            }
            ListEmptyComponent={
              <EmptyState
                icon={ChartLine}
                title={translate('statistics.emptyTitle')}
                message={translate('statistics.emptyMessage')}
                action={{label: translate('statistics.logMatch'), onPress: openMatchForm}}
              />
            }
            onRefresh={statisticsState.refresh}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
