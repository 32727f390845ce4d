import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, JSXElementConstructor, ReactElement } from 'react';

/** A component for every route of `ParamList`. Each component types its own props. */
export type ScreenTable<ParamList> = Record<
  keyof ParamList,
  JSXElementConstructor<never>
>;

interface ScreenStackProps {
  /** The first entry is the initial route. */
  screens: ScreenTable<Record<string, unknown>>;
}

const Stack = createNativeStackNavigator();

export function ScreenStack({ screens }: ScreenStackProps): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component as ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}
