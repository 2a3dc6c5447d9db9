import {createSelector} from '@reduxjs/toolkit';
import type {Group, Profile, RegisteredPlayer} from '@tramline/domain';
import {createContext, useContext} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import type {OfflineCache} from './offlineCache';
import type {AppDispatch, RootState} from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const ProfileContext = createContext<Profile | null>(null);

export function useProfile(): Profile {
  const profile = useContext(ProfileContext);
  if (!profile) {
    throw new Error('useProfile is called in a scene that is shown while signed out');
  }
  return profile;
}

export function useOwnPlayer(): RegisteredPlayer {
  const {id, displayName, photoKey, level} = useProfile();
  return {profileId: id, displayName: displayName ?? '', photoKey, level};
}

export function useIsOnline(): boolean {
  return useAppSelector(state => state.api.config.online);
}

/** Returns the last result of an offline query, from this run or an earlier one, without a request. */
export function useOfflineData<Name extends keyof OfflineCache>(name: Name): OfflineCache[Name] {
  return useAppSelector(state => state.offlineCache[name]);
}

const selectActiveGroups = createSelector(
  (state: RootState) => state.offlineCache.getGroups,
  groups => groups?.items.filter(group => group.membershipStatus === 'active') ?? [],
);

export function useActiveGroups(): Group[] {
  return useAppSelector(selectActiveGroups);
}
