import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useColors } from '@/components/theme';

import { ChecklistScreen } from './checklist/ChecklistScreen';
import { useEntryPoints } from './entryPoints/useEntryPoints';
import { IconPickerScreen } from './iconPicker/IconPickerScreen';
import { ItemEditorScreen } from './itemEditor/ItemEditorScreen';
import { ItemsScreen } from './items/ItemsScreen';
import { PlaceEditorScreen } from './placeEditor/PlaceEditorScreen';
import type { RouteParams } from './routes';
import { SettingsScreen } from './settings/SettingsScreen';

const Stack = createNativeStackNavigator<RouteParams>();

export function Navigator(): ReactElement {
  const background = useColors().backgroundStart;
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  const animation = useReducedMotion() ? 'none' : 'default';
  const navigation = useNavigationContainerRef<RouteParams>();
  const [isReady, setIsReady] = useState(false);
  useEntryPoints(navigation, isReady);

  return (
    <NavigationContainer ref={navigation} theme={theme} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={{ headerShown: false, title: 'Outing Checklist', animation }}>
        <Stack.Screen name="Checklist" component={ChecklistScreen} />
        <Stack.Screen name="Items" component={ItemsScreen} />
        <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
        <Stack.Screen name="IconPicker" component={IconPickerScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="PlaceEditor" component={PlaceEditorScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
