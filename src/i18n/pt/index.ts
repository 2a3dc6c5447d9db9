import type {en} from '../en';
import {auth, authErrors} from './auth';
import {common, commonErrors} from './common';
import {dates} from './dates';
import {history} from './history';
import {home} from './home';
import {match, matchErrors} from './match';
import {matchDetail} from './matchDetail';
import {matchForm} from './matchForm';
import {profile} from './profile';
import {settings} from './settings';
import {tabs} from './tabs';

export const pt: typeof en = {
  auth,
  common,
  dates,
  history,
  home,
  match,
  matchDetail,
  matchForm,
  profile,
  settings,
  tabs,
  errors: {...authErrors, ...commonErrors, ...matchErrors},
};
