import type {ComponentType} from 'react';
import {SignInScene} from '@/scenes/auth/SignInScene';
import {SignUpScene} from '@/scenes/auth/SignUpScene';
import {BarrageScene} from '@/scenes/barrage/BarrageScene';
import {BlockFormScene} from '@/scenes/block-form/BlockFormScene';
import {BookingRulesScene} from '@/scenes/booking-rules/BookingRulesScene';
import {CloseSeasonScene} from '@/scenes/close-season/CloseSeasonScene';
import {CourtDetailScene} from '@/scenes/court-detail/CourtDetailScene';
import {CourtFormScene} from '@/scenes/court-form/CourtFormScene';
import {CourtsScene} from '@/scenes/courts/CourtsScene';
import {DeleteAccountScene} from '@/scenes/delete-account/DeleteAccountScene';
import {GroupFormScene} from '@/scenes/group-form/GroupFormScene';
import {GroupHomeScene} from '@/scenes/group-home/GroupHomeScene';
import {GroupsScene} from '@/scenes/groups/GroupsScene';
import {HeadToHeadScene} from '@/scenes/head-to-head/HeadToHeadScene';
import {HomeScene} from '@/scenes/home/HomeScene';
import {InboxScene} from '@/scenes/inbox/InboxScene';
import {JoinGroupScene} from '@/scenes/join-group/JoinGroupScene';
import {ManageGroupScene} from '@/scenes/manage-group/ManageGroupScene';
import {ManageMembersScene} from '@/scenes/manage-members/ManageMembersScene';
import {ManageSeasonsScene} from '@/scenes/manage-seasons/ManageSeasonsScene';
import {MatchDetailScene} from '@/scenes/match-detail/MatchDetailScene';
import {MatchFormScene} from '@/scenes/match-form/MatchFormScene';
import {MatchHistoryScene} from '@/scenes/match-history/MatchHistoryScene';
import {ForgotPasswordScene} from '@/scenes/password-reset/ForgotPasswordScene';
import {ResetPasswordScene} from '@/scenes/password-reset/ResetPasswordScene';
import {PersonalDataScene} from '@/scenes/personal-data/PersonalDataScene';
import {PlayerDetailScene} from '@/scenes/player-detail/PlayerDetailScene';
import {ProfileFormScene} from '@/scenes/profile-form/ProfileFormScene';
import {ReservationDetailScene} from '@/scenes/reservation-detail/ReservationDetailScene';
import {ReservationsScene} from '@/scenes/reservations/ReservationsScene';
import type {BrowseRoutes, FormRoutes, SignedOutRoutes, TabRootRoutes} from '@/scenes/routes';
import {SeasonFormScene} from '@/scenes/season-form/SeasonFormScene';
import {SeasonPlayerScene} from '@/scenes/season-players/SeasonPlayerScene';
import {SeasonPlayersScene} from '@/scenes/season-players/SeasonPlayersScene';
import {SettingsScene} from '@/scenes/settings/SettingsScene';
import {StatisticsScene} from '@/scenes/statistics/StatisticsScene';

export const SIGNED_OUT_SCENES: Record<keyof SignedOutRoutes, ComponentType> = {
  SignIn: SignInScene,
  SignUp: SignUpScene,
  ForgotPassword: ForgotPasswordScene,
  ResetPassword: ResetPasswordScene,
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
  PersonalData: PersonalDataScene,

  PlayerDetail: PlayerDetailScene,
  HeadToHead: HeadToHeadScene,

  GroupHome: GroupHomeScene,
  ManageGroup: ManageGroupScene,
  ManageMembers: ManageMembersScene,

  Barrage: BarrageScene,
  ManageSeasons: ManageSeasonsScene,
  CloseSeason: CloseSeasonScene,
  SeasonPlayers: SeasonPlayersScene,
  SeasonPlayer: SeasonPlayerScene,

  Reservations: ReservationsScene,
  ReservationDetail: ReservationDetailScene,
  Courts: CourtsScene,
  CourtDetail: CourtDetailScene,
};

export const FORM_SCENES: Record<keyof FormRoutes, ComponentType> = {
  MatchForm: MatchFormScene,
  EditProfile: ProfileFormScene,

  DeleteAccount: DeleteAccountScene,

  GroupForm: GroupFormScene,
  JoinGroup: JoinGroupScene,

  SeasonForm: SeasonFormScene,

  CourtForm: CourtFormScene,
  BlockForm: BlockFormScene,
  BookingRules: BookingRulesScene,
};
