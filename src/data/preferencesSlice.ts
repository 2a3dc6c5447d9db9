import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Language, MatchFormat, Scoring} from '@tramline/domain';
import type {ThemeName} from '@/theme';
import {sessionEnded} from './session/sessionSlice';

export interface MatchDefaults {
  format: MatchFormat;
  scoring: Scoring;
  /** Absent until a match has been saved on this phone. */
  groupId?: string | null;
}

export interface Preferences {
  theme: ThemeName | 'system';
  language: Language | 'system';
  matchDefaults: MatchDefaults;
}

const initialState: Preferences = {
  theme: 'system',
  language: 'system',
  matchDefaults: {format: 'singles', scoring: 'bo3'},
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, state => {
      state.matchDefaults = initialState.matchDefaults;
    });
  },
});

export const {preferencesChanged} = preferencesSlice.actions;
