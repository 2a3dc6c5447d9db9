import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {
  Fragment,
  type ComponentType,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useAppSelector} from '@/data/hooks';

export const Stack = createNativeStackNavigator();

/** Remounts a scene when the language changes, while the navigation state stays as it is. */
export function LanguageBoundary({children}: PropsWithChildren): ReactNode {
  const language = useAppSelector(state => state.preferences.language);
  return <Fragment key={language}>{children}</Fragment>;
}

function renderSceneLayout({children}: PropsWithChildren): ReactElement {
  return <LanguageBoundary>{children}</LanguageBoundary>;
}

export function renderStackScreens(scenes: Record<string, ComponentType>): ReactNode {
  return Object.entries(scenes).map(([name, scene]) => (
    <Stack.Screen key={name} name={name} component={scene} layout={renderSceneLayout} />
  ));
}
