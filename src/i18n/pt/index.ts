import type {en} from '../en';
import {auth, authErrors} from './auth';
import {common, commonErrors} from './common';
import {confirmation} from './confirmation';
import {dates} from './dates';
import {history} from './history';
import {home} from './home';
import {inbox} from './inbox';
import {match, matchErrors} from './match';
import {matchDetail} from './matchDetail';
import {matchForm} from './matchForm';
import {profile} from './profile';
import {settings} from './settings';
import {tabs} from './tabs';

export const pt: typeof en = {
  auth,
  common,
  confirmation,
  dates,
  history,
  home,
  inbox,
  match,
  matchDetail,
  matchForm,
  profile,
  settings,
  tabs,
  errors: {...authErrors, ...commonErrors, ...matchErrors},
};
