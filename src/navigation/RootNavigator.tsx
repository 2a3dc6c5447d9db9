import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo, type ReactNode} from 'react';
import {ErrorBoundary} from '@/components/ErrorBoundary/ErrorBoundary';
import {convertToRequestError} from '@/data/api';
import {useGetProfileQuery} from '@/data/endpoints/profile';
import {ProfileContext, useAppSelector, useOfflineData} from '@/data/hooks';
import {LaunchScene} from '@/scenes/launch/LaunchScene';
import {useTheme} from '@/theme';
import {usePendingLink} from './deepLinks';
import {FORM_SCENES, PROFILE_SETUP_SCENES, SIGNED_OUT_SCENES} from './scenes';
import {renderStackScreens, Stack} from './stack';
import {TabNavigator} from './TabNavigator';

export function RootNavigator(): ReactNode {
  const {name: themeName, colors} = useTheme();
  const isSignedIn = useAppSelector(state => state.session.profileId !== null);
  const profileQuery = useGetProfileQuery(isSignedIn ? undefined : skipToken);
  const profile = useOfflineData('getProfile') ?? null;
  const pendingLink = usePendingLink();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: themeName === 'dark',
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [themeName, colors],
  );

  if (isSignedIn && !profile) {
    const error = profileQuery.isError ? convertToRequestError(profileQuery.error) : undefined;
    return <LaunchScene error={error} onRetry={profileQuery.refetch} />;
  }
  return (
    <ProfileContext value={profile}>
      <ErrorBoundary>
        <NavigationContainer theme={navigationTheme}>
          <Stack.Navigator screenOptions={{headerShown: false}}>
            {!profile && renderStackScreens(SIGNED_OUT_SCENES)}
            {profile?.displayName === null && renderStackScreens(PROFILE_SETUP_SCENES)}
            {!!profile?.displayName && (
              <>
                <Stack.Screen name="Tabs">
                  {() => <TabNavigator pendingLink={pendingLink} />}
                </Stack.Screen>
                {/* Forms are not native modals, which on iOS would cover the toast. */}
                <Stack.Group
                  screenOptions={{animation: 'slide_from_bottom', animationDuration: 250}}>
                  {renderStackScreens(FORM_SCENES)}
                </Stack.Group>
              </>
            )}
          </Stack.Navigator>
        </NavigationContainer>
      </ErrorBoundary>
    </ProfileContext>
  );
}
