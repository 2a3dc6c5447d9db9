import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useRoute} from '@react-navigation/native';
import type {ReactNode} from 'react';
import type {TabName} from '@/scenes/routes';
import {useLinkNavigation, type PendingLink} from './deepLinks';
import {BROWSE_SCENES, TAB_ROOT_SCENES} from './scenes';
import {LanguageBoundary, renderStackScreens, Stack} from './stack';
import {TabBar} from './TabBar';
import {TABS} from './tabs';

const Tabs = createBottomTabNavigator();

/** Every tab has all the browsing scenes, so the tab bar stays wherever the user goes. */
function TabStack(): ReactNode {
  const {rootRoute} = TABS[useRoute().name as TabName];
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {renderStackScreens({[rootRoute]: TAB_ROOT_SCENES[rootRoute], ...BROWSE_SCENES})}
    </Stack.Navigator>
  );
}

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return (
    <LanguageBoundary>
      <TabBar {...props} />
    </LanguageBoundary>
  );
}

export function TabNavigator({pendingLink}: {pendingLink: PendingLink}): ReactNode {
  useLinkNavigation(pendingLink);
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {Object.keys(TABS).map(name => (
        <Tabs.Screen key={name} name={name} component={TabStack} />
      ))}
    </Tabs.Navigator>
  );
}
