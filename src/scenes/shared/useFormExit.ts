import {StackActions, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useRef} from 'react';
import {useSheet, type SheetHandle} from '@/components/Sheet/useSheet';
import {useAppNavigation, type BrowseRoutes} from '../routes';

export interface FormExit {
  discardSheet: SheetHandle;
  confirmDiscard: () => Promise<void>;
  /** Leaves the form, asking first if it has changes. */
  requestClose: () => void;
  /** Leaves a saved form. */
  closeForm: () => void;
  /** Leaves a saved form and opens a scene in the tab below it. `pop` returns to it if it is open. */
  replaceForm: <Name extends keyof BrowseRoutes>(
    name: Name,
    params: BrowseRoutes[Name],
    options?: {pop: boolean},
  ) => void;
}

/** Guards every way out of a form: its close button, the back button and the back gesture. */
export function useFormExit(hasChanges: boolean): FormExit {
  const navigation = useAppNavigation();
  const discardSheet = useSheet<NavigationAction>();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, ({data: {action}}) =>
    isSaved.current ? navigation.dispatch(action) : discardSheet.open(action),
  );

  return {
    discardSheet,
    async confirmDiscard() {
      await discardSheet.close();
      navigation.dispatch(discardSheet.payload!);
    },
    requestClose: navigation.goBack,
    closeForm() {
      isSaved.current = true;
      navigation.goBack();
    },
    replaceForm(name, params, options) {
      isSaved.current = true;
      const tabState = navigation.getState().routes[0]?.state;
      const tabName = tabState?.routes[tabState.index ?? 0]?.name ?? 'HomeTab';
      navigation.dispatch(
        StackActions.popTo('Tabs', {screen: tabName, params: {screen: name, params, ...options}}),
      );
    },
  };
}
