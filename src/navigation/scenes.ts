import type {ComponentType} from 'react';
import {GroupsScene} from '@/scenes/groups/GroupsScene';
import {HomeScene} from '@/scenes/home/HomeScene';
import {InboxScene} from '@/scenes/inbox/InboxScene';
import {MatchDetailScene} from '@/scenes/match-detail/MatchDetailScene';
import {MatchFormScene} from '@/scenes/match-form/MatchFormScene';
import {MatchHistoryScene} from '@/scenes/match-history/MatchHistoryScene';
import {ProfileFormScene} from '@/scenes/profile-form/ProfileFormScene';
import type {BrowseRoutes, FormRoutes, TabRootRoutes} from '@/scenes/routes';
import {StatisticsScene} from '@/scenes/statistics/StatisticsScene';
import {ACCOUNT_BROWSE_SCENES, ACCOUNT_FORM_SCENES} from './feature-scenes/account';
import {BARRAGE_BROWSE_SCENES, BARRAGE_FORM_SCENES} from './feature-scenes/barrage';
import {COURT_BROWSE_SCENES, COURT_FORM_SCENES} from './feature-scenes/court';
import {GROUP_BROWSE_SCENES, GROUP_FORM_SCENES} from './feature-scenes/group';
import {STATISTICS_BROWSE_SCENES} from './feature-scenes/statistics';

export const PROFILE_SETUP_SCENES = {ProfileSetup: ProfileFormScene};

export const TAB_ROOT_SCENES: Record<keyof TabRootRoutes, ComponentType> = {
  Home: HomeScene,
  MatchHistory: MatchHistoryScene,
  Statistics: StatisticsScene,
  Groups: GroupsScene,
};

export const BROWSE_SCENES: Record<keyof BrowseRoutes, ComponentType> = {
  ...ACCOUNT_BROWSE_SCENES,
  ...COURT_BROWSE_SCENES,
  ...BARRAGE_BROWSE_SCENES,
  ...STATISTICS_BROWSE_SCENES,
  ...GROUP_BROWSE_SCENES,
  MatchDetail: MatchDetailScene,
  Inbox: InboxScene,
};

export const FORM_SCENES: Record<keyof FormRoutes, ComponentType> = {
  ...ACCOUNT_FORM_SCENES,
  ...COURT_FORM_SCENES,
  ...BARRAGE_FORM_SCENES,
  ...GROUP_FORM_SCENES,
  MatchForm: MatchFormScene,
  EditProfile: ProfileFormScene,
};
