import {useNavigation, useRoute, type NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {Match} from '@tramline/domain';
import type {
  AccountBrowseRoutes,
  AccountFormRoutes,
  SignedOutRoutes,
} from './feature-routes/account';
import type {BarrageBrowseRoutes, BarrageFormRoutes} from './feature-routes/barrage';
import type {CourtBrowseRoutes, CourtFormRoutes} from './feature-routes/court';
import type {GroupBrowseRoutes, GroupFormRoutes} from './feature-routes/group';
import type {StatisticsBrowseRoutes} from './feature-routes/statistics';

/** The values that a new match starts with, as for a rematch. */
export type MatchTemplate = Pick<Match, 'format' | 'groupId' | 'players'> &
  Partial<Pick<Match, 'scoring' | 'playedOn' | 'fixtureId'>>;

export type TabName = 'HomeTab' | 'MatchesTab' | 'StatisticsTab' | 'GroupsTab';

export type TabRootRoutes = {
  Home: undefined;
  MatchHistory: undefined;
  Statistics: undefined;
  Groups: undefined;
};

/** Opened inside the current tab, with the tab bar. */
export type BrowseRoutes = AccountBrowseRoutes &
  CourtBrowseRoutes &
  BarrageBrowseRoutes &
  StatisticsBrowseRoutes &
  GroupBrowseRoutes & {
    MatchDetail: {matchId: string};
    Inbox: undefined;
  };

/** Opened over the tab bar. */
export type FormRoutes = AccountFormRoutes &
  CourtFormRoutes &
  BarrageFormRoutes &
  GroupFormRoutes & {
    /** `editedMatch` is the version that the user saw, which the edit is based on. */
    MatchForm: {editedMatch?: Match; template?: MatchTemplate};
    EditProfile: undefined;
  };

type TabRoutes = Record<TabName, NavigatorScreenParams<TabRootRoutes & BrowseRoutes> | undefined>;

export type AppRoutes = SignedOutRoutes &
  TabRoutes &
  BrowseRoutes &
  FormRoutes & {Tabs: NavigatorScreenParams<TabRoutes>};

export function useAppNavigation(): NativeStackNavigationProp<AppRoutes> {
  return useNavigation();
}

export function useRouteParams<Name extends keyof AppRoutes>(): AppRoutes[Name] {
  return useRoute().params as AppRoutes[Name];
}
