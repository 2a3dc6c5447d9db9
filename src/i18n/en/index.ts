import type {RequestError} from '@tramline/domain';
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

const errors: Record<RequestError['code'], string> = {
  ...authErrors,
  ...commonErrors,
  ...matchErrors,
};

export const en = {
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
  errors,
};
