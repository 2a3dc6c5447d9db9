import type {ComponentType} from 'react';
import {SignInScene} from '@/scenes/auth/SignInScene';
import {SignUpScene} from '@/scenes/auth/SignUpScene';
import type {
  AccountBrowseRoutes,
  AccountFormRoutes,
  SignedOutRoutes,
} from '@/scenes/feature-routes/account';
import {SettingsScene} from '@/scenes/settings/SettingsScene';

export const SIGNED_OUT_SCENES: Record<keyof SignedOutRoutes, ComponentType> = {
  SignIn: SignInScene,
  SignUp: SignUpScene,
};

export const ACCOUNT_BROWSE_SCENES: Record<keyof AccountBrowseRoutes, ComponentType> = {
  Settings: SettingsScene,
};

export const ACCOUNT_FORM_SCENES: Record<keyof AccountFormRoutes, ComponentType> = {};
