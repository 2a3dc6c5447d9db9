import type {en} from '../en';
import {agenda, agendaErrors} from './agenda';
import {auth, authErrors} from './auth';
import {barrage, barrageErrors} from './barrage';
import {common, commonErrors} from './common';
import {confirmation} from './confirmation';
import {courts} from './courts';
import {dates} from './dates';
import {groupAdmin} from './groupAdmin';
import {groups, groupsErrors} from './groups';
import {history} from './history';
import {home} from './home';
import {inbox} from './inbox';
import {match, matchErrors} from './match';
import {matchDetail} from './matchDetail';
import {matchForm} from './matchForm';
import {profile} from './profile';
import {seasonForm} from './seasonForm';
import {settings} from './settings';
import {statistics} from './statistics';
import {tabs} from './tabs';

export const pt: typeof en = {
  agenda,
  auth,
  barrage,
  common,
  confirmation,
  courts,
  dates,
  groupAdmin,
  groups,
  history,
  home,
  inbox,
  match,
  matchDetail,
  matchForm,
  profile,
  seasonForm,
  settings,
  statistics,
  tabs,
  errors: {
    ...agendaErrors,
    ...authErrors,
    ...barrageErrors,
    ...commonErrors,
    ...groupsErrors,
    ...matchErrors,
  },
};
