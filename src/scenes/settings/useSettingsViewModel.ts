import {useSheet, type SheetController} from '@/components/Sheet/useSheet';
import {useAppDispatch, useAppSelector} from '@/data/hooks';
import {preferencesChanged, type Preferences} from '@/data/preferencesSlice';
import {signOut} from '@/data/session/sessionThunks';
import {useAppNavigation} from '../routes';

export interface SettingsViewModel {
  preferences: Preferences;
  languageSheet: SheetController;
  signOutSheet: SheetController;
  changeTheme: (theme: Preferences['theme']) => void;
  changeLanguage: (language: Preferences['language']) => Promise<void>;
  confirmSignOut: () => Promise<void>;
  openEditProfile: () => void;
  openPersonalData: () => void;
  openDeleteAccount: () => void;
  goBack: () => void;
}

export function useSettingsViewModel(): SettingsViewModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const languageSheet = useSheet();
  const signOutSheet = useSheet();

  return {
    preferences: useAppSelector(state => state.preferences),
    languageSheet,
    signOutSheet,
    changeTheme: theme => dispatch(preferencesChanged({theme})),
    async changeLanguage(language) {
      // A new language remounts this scene, so its sheet must have closed by then.
      await languageSheet.close();
      dispatch(preferencesChanged({language}));
    },
    async confirmSignOut() {
      await signOutSheet.close();
      await dispatch(signOut());
    },
    openEditProfile: () => navigation.navigate('EditProfile'),
    openPersonalData: () => navigation.navigate('PersonalData'),
    openDeleteAccount: () => navigation.navigate('DeleteAccount'),
    goBack: navigation.goBack,
  };
}
