import {useNavigation, useRoute, type NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {Match} from '@tramline/domain';

/** The values that a new match starts with, as for a rematch. */
export type MatchTemplate = Pick<Match, 'format' | 'groupId' | 'players'> &
  Partial<Pick<Match, 'scoring' | 'playedOn' | 'fixtureId'>>;

export type SignedOutRoutes = {
  SignIn: {email: string} | undefined;
  SignUp: undefined;
};

export type TabName = 'HomeTab' | 'MatchesTab' | 'StatisticsTab' | 'GroupsTab';

export type TabRootRoutes = {
  Home: undefined;
  MatchHistory: undefined;
  Statistics: undefined;
  Groups: undefined;
};

/** Opened inside the current tab, with the tab bar. */
export type BrowseRoutes = {
  MatchDetail: {matchId: string};
  Inbox: undefined;
  Settings: undefined;
};

/** Opened over the tab bar. */
export type FormRoutes = {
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
