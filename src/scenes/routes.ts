import {useNavigation, useRoute, type NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {Court, Group, Match, Player} from '@tramline/domain';

/** The values that a new match starts with, as for a rematch. */
export type MatchTemplate = Pick<Match, 'format' | 'groupId' | 'players'> &
  Partial<Pick<Match, 'scoring' | 'playedOn' | 'fixtureId'>>;

export type SignedOutRoutes = {
  SignIn: {email: string} | undefined;
  SignUp: undefined;
  ForgotPassword: {email: string};
  ResetPassword: {email: string};
};

export const GROUP_TABS = ['ranking', 'matches', 'members', 'agenda'] as const;

export type GroupTab = (typeof GROUP_TABS)[number];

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
  PersonalData: undefined;

  PlayerDetail: {groupId: string; profileId: string};
  HeadToHead: {opponent: Player};

  GroupHome: {
    groupId: string;
    tab?: GroupTab;
    /** The fixture that the agenda books a court for. */
    fixtureId?: string;
  };
  ManageGroup: {groupId: string};
  ManageMembers: {groupId: string};

  /** Opens on the newest started season and on the user's own division, unless others are named. */
  Barrage: {groupId: string; seasonId?: string; divisionRank?: number};
  ManageSeasons: {groupId: string};
  CloseSeason: {seasonId: string};
  SeasonPlayers: {seasonId: string};
  SeasonPlayer: {seasonId: string; profileId: string};

  Reservations: undefined;
  ReservationDetail: {reservationId: string};
  Courts: {groupId: string};
  CourtDetail: {groupId: string; courtId: string};
};

/** Opened over the tab bar. */
export type FormRoutes = {
  /** `editedMatch` is the version that the user saw, which the edit is based on. */
  MatchForm: {editedMatch?: Match; template?: MatchTemplate};
  EditProfile: undefined;

  DeleteAccount: undefined;

  GroupForm: {editedGroup?: Group};
  JoinGroup: {code?: string};

  SeasonForm: {groupId: string; draftId?: string};

  CourtForm: {groupId: string; editedCourt?: Court};
  /** The dates and the time are the group's. */
  BlockForm: {court: Court; today: string; startsOn: string; startTime: string};
  BookingRules: {group: Group};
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
