import {getFirstName} from '@tramline/domain';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type {ReactNode} from 'react';
import {Avatar} from '@/components/Avatar/Avatar';
import {EmptyState} from '@/components/EmptyState/EmptyState';
import {HeaderBar} from '@/components/Header/Header';
import {IconButton} from '@/components/IconButton/IconButton';
import {IconTile} from '@/components/IconTile/IconTile';
import {Column} from '@/components/Layout/Layout';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import {MatchCard} from '@/components/MatchCard/MatchCard';
import {MatchListSkeleton} from '@/components/MatchCard/MatchListSkeleton';
import {Screen} from '@/components/Screen/Screen';
import {ScrollContent} from '@/components/Screen/ScrollContent';
import {SectionHeader} from '@/components/SectionHeader/SectionHeader';
import {Skeleton} from '@/components/Skeleton/Skeleton';
import {TotalsTiles} from '@/components/StatTile/TotalsTiles';
import {Text} from '@/components/Text/Text';
import {translate} from '@/i18n';
import {formatLongDay, getToday} from '@/i18n/dates';
import {InboxButton} from '../inbox/InboxButton';
import {OfflineBanner} from '../shared/OfflineBanner';
import {QueryContent} from '../shared/QueryContent';
import {LevelCard} from './LevelCard';
import {Shortcuts} from './shortcuts/Shortcuts';
import {useHomeViewModel} from './useHomeViewModel';

const SKELETON = (
  <>
    <Skeleton height={142} />
    <Skeleton height={70} />
    <MatchListSkeleton cardCount={3} />
  </>
);

export function HomeScene(): ReactNode {
  const viewModel = useHomeViewModel();
  const {player} = viewModel;

  return (
    <Screen>
      <HeaderBar>
        <Avatar player={player} size={40} />
        <Column isFlexible>
          <Text variant="caption" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
            {formatLongDay(getToday())}
          </Text>
          <Text role="heading" variant="heading" numberOfLines={1}>
            {translate('home.greeting', {name: getFirstName(player.displayName)})}
          </Text>
        </Column>
        <InboxButton />
        <IconButton
          icon={Settings}
          label={translate('settings.title')}
          onPress={viewModel.openSettings}
        />
      </HeaderBar>
      <OfflineBanner />
      <QueryContent state={viewModel.content} skeleton={SKELETON}>
        {({summary, matches}) => (
          <ScrollContent onRefresh={viewModel.content.refresh}>
            <LevelCard summary={summary} onPress={viewModel.openStatistics} />
            <TotalsTiles totals={summary} />
            <Shortcuts />
            {matches.length === 0 && (
              <EmptyState
                icon={Plus}
                title={translate('history.emptyTitle')}
                message={translate('history.emptyMessage')}
                action={{
                  label: translate('history.logFirstMatch'),
                  onPress: viewModel.openMatchForm,
                }}
              />
            )}
            {viewModel.hasNoGroup && (
              <ListGroup>
                <ListRow
                  leading={<IconTile icon={Users} tone="primary" />}
                  title={translate('home.joinGroup')}
                  subtitle={translate('home.joinGroupHint')}
                  onPress={viewModel.openGroups}
                />
              </ListGroup>
            )}
            {matches.length > 0 && (
              <SectionHeader
                title={translate('home.lastMatches')}
                action={{label: translate('common.seeAll'), onPress: viewModel.openHistory}}
              />
            )}
            {matches.map(match => (
              <MatchCard
                key={match.id}
                match={match}
                ownProfileId={player.profileId}
                onPress={viewModel.openMatch}
              />
            ))}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
