import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { KeyboardAvoider } from '@/components/common/KeyboardAvoider';
import { ThemeProvider } from '@/components/theme';

import { AppContext, type AppDependencies } from './AppContext';
import { Navigator } from './Navigator';
import { OverlayProvider } from './overlay/OverlayProvider';
import { RenderErrorScreen } from './startup/ErrorScreens';
import { StartupGate } from './startup/StartupGate';

export function App({ services, stores }: AppDependencies): ReactElement {
  const dependencies = useMemo(() => ({ services, stores }), [services, stores]);
  return (
    <AppContext value={dependencies}>
      <GestureHandlerRootView style={styles.root}>
        <services.SafeAreaProvider>
          <ThemeProvider>
            <StatusBar style="auto" />
            <StartupGate>
              <ErrorBoundary FallbackComponent={RenderErrorScreen}>
                <OverlayProvider>
                  <KeyboardAvoider>
                    <Navigator />
                  </KeyboardAvoider>
                </OverlayProvider>
              </ErrorBoundary>
            </StartupGate>
          </ThemeProvider>
        </services.SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
