import type {ComponentType} from 'react';
import {SignInScene} from '@/scenes/auth/SignInScene';
import {SignUpScene} from '@/scenes/auth/SignUpScene';
import {GroupsScene} from '@/scenes/groups/GroupsScene';
import {HomeScene} from '@/scenes/home/HomeScene';
import {InboxScene} from '@/scenes/inbox/InboxScene';
import {MatchDetailScene} from '@/scenes/match-detail/MatchDetailScene';
import {MatchFormScene} from '@/scenes/match-form/MatchFormScene';
import {MatchHistoryScene} from '@/scenes/match-history/MatchHistoryScene';
import {ProfileFormScene} from '@/scenes/profile-form/ProfileFormScene';
import type {BrowseRoutes, FormRoutes, SignedOutRoutes, TabRootRoutes} from '@/scenes/routes';
import {SettingsScene} from '@/scenes/settings/SettingsScene';
import {StatisticsScene} from '@/scenes/statistics/StatisticsScene';

export const SIGNED_OUT_SCENES: Record<keyof SignedOutRoutes, ComponentType> = {
  SignIn: SignInScene,
  SignUp: SignUpScene,
};

export const PROFILE_SETUP_SCENES = {ProfileSetup: ProfileFormScene};

export const TAB_ROOT_SCENES: Record<keyof TabRootRoutes, ComponentType> = {
  Home: HomeScene,
  MatchHistory: MatchHistoryScene,
  Statistics: StatisticsScene,
  Groups: GroupsScene,
};

export const BROWSE_SCENES: Record<keyof BrowseRoutes, ComponentType> = {
  MatchDetail: MatchDetailScene,
  Inbox: InboxScene,
  Settings: SettingsScene,
};

export const FORM_SCENES: Record<keyof FormRoutes, ComponentType> = {
  MatchForm: MatchFormScene,
  EditProfile: ProfileFormScene,
};
