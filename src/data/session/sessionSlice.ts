import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface SessionState {
  /** The signed-in profile. Its tokens are in the keychain, never in the store. */
  profileId: string | null;
}

const initialState: SessionState = {profileId: null};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, action: PayloadAction<string>) => ({profileId: action.payload}),
    sessionEnded: () => initialState,
  },
});

export const {sessionStarted, sessionEnded} = sessionSlice.actions;

/** Its payload is the profile id. */
export const accountDeleted = createAction<string>('session/accountDeleted');
