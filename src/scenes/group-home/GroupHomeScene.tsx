import {hasAnyPermission, type Group} from '@tramline/domain';
import Info from 'lucide-react-native/icons/info';
import Settings from 'lucide-react-native/icons/settings';
import type {ReactNode} from 'react';
import {Header} from '@/components/Header/Header';
import {IconButton} from '@/components/IconButton/IconButton';
import {Column} from '@/components/Layout/Layout';
import {Screen, ScreenToolbar} from '@/components/Screen/Screen';
import {ListSkeleton} from '@/components/Skeleton/Skeleton';
import {TopTabs} from '@/components/TopTabs/TopTabs';
import {translate} from '@/i18n';
import {AgendaTab} from '../agenda/AgendaTab';
import {GROUP_TABS} from '../routes';
import {OfflineBanner} from '../shared/OfflineBanner';
import {QueryContent} from '../shared/QueryContent';
import {MatchesTab} from './MatchesTab';
import {MembersTab} from './MembersTab';
import {RankingTab} from './ranking/RankingTab';
import {useGroupHomeViewModel} from './useGroupHomeViewModel';

function ManageGroupButton({group, onPress}: {group: Group; onPress: () => void}): ReactNode {
  return hasAnyPermission(group) ? (
    <IconButton
      icon={Settings}
      label={translate('groupAdmin.open', {count: group.requestCount})}
      badgeCount={group.requestCount}
      onPress={onPress}
    />
  ) : (
    <IconButton icon={Info} label={translate('groups.about.title')} onPress={onPress} />
  );
}

export function GroupHomeScene(): ReactNode {
  const {group, tab, fixtureId, selectTab, openManageGroup, goBack} = useGroupHomeViewModel();
  const tabOptions = GROUP_TABS.map(value => ({value, label: translate(`groups.tabs.${value}`)}));

  return (
    <Screen>
      <Header title={group.data?.name ?? translate('groups.fallbackTitle')} onBack={goBack}>
        {group.data && <ManageGroupButton group={group.data} onPress={openManageGroup} />}
      </Header>
      <QueryContent state={group} skeleton={<ListSkeleton />}>
        {loadedGroup => (
          <Column key={loadedGroup.id} isFlexible>
            <ScreenToolbar>
              <TopTabs
                label={translate('groups.tabsLabel')}
                options={tabOptions}
                value={tab}
                onChange={selectTab}
              />
            </ScreenToolbar>
            {tab !== 'agenda' && <OfflineBanner />}
            {tab === 'ranking' && <RankingTab group={loadedGroup} />}
            {tab === 'matches' && <MatchesTab group={loadedGroup} />}
            {tab === 'members' && <MembersTab group={loadedGroup} />}
            {tab === 'agenda' && <AgendaTab group={loadedGroup} fixtureId={fixtureId} />}
          </Column>
        )}
      </QueryContent>
    </Screen>
  );
}
