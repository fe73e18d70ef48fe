import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactNode } from 'react';
import { VerdictSheet } from '../components/transfers/VerdictSheet';
import { usePushDelivery } from '../hooks/alerts/usePush';
import { useReducedMotion } from '../hooks/common/useReducedMotion';
import { useSession } from '../hooks/session/useSession';
import { layout } from '../theme/layout';
import { colors } from '../theme/tokens';
import { isTab } from './links';
import { SIGNED_IN, SIGNED_OUT } from './screens';
import type { ScreenName, StackParams } from './types';

const Stack = createStackNavigator<StackParams>();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};

function PushDelivery(): null {
  usePushDelivery();
  return null;
}

export function RootNavigator(): ReactNode {
  const { isOpen } = useSession();
  const still = useReducedMotion();
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        // A new stack has no transition, during which an account would stay in view.
        key={String(isOpen)}
        screenOptions={({ route }) => ({
          headerShown: false,
          cardStyle: layout.fill,
          ...((still || isTab(route.name)) && { animation: 'none' }),
        })}
      >
        {Object.entries(isOpen ? SIGNED_IN : SIGNED_OUT).map(
          ([name, screen]) => (
            <Stack.Screen
              key={name}
              name={name as ScreenName}
              component={screen as ComponentType}
            />
          ),
        )}
      </Stack.Navigator>
      <PushDelivery />
      {isOpen && <VerdictSheet />}
    </NavigationContainer>
  );
}
