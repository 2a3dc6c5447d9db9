import type {ComponentType} from 'react';
import {SignInScene} from '@/scenes/auth/SignInScene';
import {SignUpScene} from '@/scenes/auth/SignUpScene';
import {DeleteAccountScene} from '@/scenes/delete-account/DeleteAccountScene';
import type {
  AccountBrowseRoutes,
  AccountFormRoutes,
  SignedOutRoutes,
} from '@/scenes/feature-routes/account';
import {ForgotPasswordScene} from '@/scenes/password-reset/ForgotPasswordScene';
import {ResetPasswordScene} from '@/scenes/password-reset/ResetPasswordScene';
import {PersonalDataScene} from '@/scenes/personal-data/PersonalDataScene';
import {SettingsScene} from '@/scenes/settings/SettingsScene';

export const SIGNED_OUT_SCENES: Record<keyof SignedOutRoutes, ComponentType> = {
  SignIn: SignInScene,
  SignUp: SignUpScene,
  ForgotPassword: ForgotPasswordScene,
  ResetPassword: ResetPasswordScene,
};

export const ACCOUNT_BROWSE_SCENES: Record<keyof AccountBrowseRoutes, ComponentType> = {
  Settings: SettingsScene,
  PersonalData: PersonalDataScene,
};

export const ACCOUNT_FORM_SCENES: Record<keyof AccountFormRoutes, ComponentType> = {
  DeleteAccount: DeleteAccountScene,
};
