import {createSlice} from '@reduxjs/toolkit';
import {confirmationApi} from './endpoints/confirmation';
import {groupsApi} from './endpoints/groups';
import {matchesApi} from './endpoints/matches';
import {notificationsApi} from './endpoints/notifications';
import {profileApi} from './endpoints/profile';
import {reservationsApi} from './endpoints/reservations';
import {seasonsApi} from './endpoints/seasons';
import {statisticsApi} from './endpoints/statistics';
import {sessionEnded} from './session/sessionSlice';
import type {AppThunk} from './store';

/** The queries whose last result is kept on the phone. None takes an argument. */
const OFFLINE_ENDPOINTS = {
  getProfile: profileApi.endpoints.getProfile,
  getGroups: groupsApi.endpoints.getGroups,
  getSelectablePlayers: matchesApi.endpoints.getSelectablePlayers,
  getRecentMatches: matchesApi.endpoints.getRecentMatches,
  getMatchesToConfirm: confirmationApi.endpoints.getMatchesToConfirm,
  getUnreadCount: notificationsApi.endpoints.getUnreadCount,
  getStatisticsSummary: statisticsApi.endpoints.getStatisticsSummary,
  getOpenFixtures: seasonsApi.endpoints.getOpenFixtures,
  getOwnDivisions: seasonsApi.endpoints.getOwnDivisions,
  getOwnReservations: reservationsApi.endpoints.getOwnReservations,
};

type OfflineEndpoints = typeof OFFLINE_ENDPOINTS;

export type OfflineCache = {
  [Name in keyof OfflineEndpoints]?: OfflineEndpoints[Name]['Types']['ResultType'];
};

const initialState: OfflineCache = {};

export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder.addCase(sessionEnded, () => initialState);
    builder.addMatcher(profileApi.endpoints.updateProfile.matchFulfilled, (state, action) => {
      state.getProfile = action.payload;
    });
    for (const endpoint of Object.values(OFFLINE_ENDPOINTS)) {
      builder.addMatcher<{type: string; payload: unknown}>(
        endpoint.matchFulfilled,
        (state, action) => ({
          ...state,
          [endpoint.name]: action.payload,
        }),
      );
    }
  },
});

/** Subscribes to the offline queries for the whole session, so they stay current on any screen. */
export function subscribeToOfflineQueries(): AppThunk {
  return dispatch => {
    for (const endpoint of Object.values(OFFLINE_ENDPOINTS)) {
      dispatch(endpoint.initiate() as AppThunk<unknown>);
    }
  };
}

export function refetchOfflineQueries(): AppThunk<Promise<unknown>> {
  const options = {subscribe: false, forceRefetch: true};
  return dispatch =>
    Promise.all(
      Object.values(OFFLINE_ENDPOINTS).map(endpoint =>
        dispatch(endpoint.initiate(undefined, options) as AppThunk<unknown>),
      ),
    );
}
