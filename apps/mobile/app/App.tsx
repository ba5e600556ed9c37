import '@/lib/i18n';
import '@/lib/schema-messages';
import { QueryClientProvider } from '@tanstack/react-query';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Overlays } from '@/components/feedback/Overlays';
import { COLUMN_WIDTH, DARK, LIGHT } from '@/constants/theme';
import { PaletteContext } from '@/hooks/use-palette';
import { KeyboardProvider } from '@/lib/platform/keyboard';
import { queryClient } from '@/lib/query-client';
import { startApp, useStartup } from '@/stores/startup';
import { CrashBoundary, ObstacleScreen } from './ObstacleScreen';
import { RootNavigator } from './RootNavigator';

void preventAutoHideAsync();

export function App() {
  useEffect(() => void startApp().then(hideAsync), []);
  return <AppView />;
}

/** For the browser's entrance, which draws `AppView` itself. */
export function startThen(onShowable: () => void) {
  useStartup.subscribe(onShowable);
  void startApp();
}

export function AppView() {
  const palette = useColorScheme() === 'dark' ? DARK : LIGHT;
  const phase = useStartup((startup) => startup.phase);

  return (
    <GestureHandlerRootView style={[styles.window, { backgroundColor: palette.page }]}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <PaletteContext value={palette}>
              <StatusBar style="auto" />
              <View style={styles.column}>
                <CrashBoundary>
                  <Overlays>
                    {phase === 'ready' ? (
                      <RootNavigator />
                    ) : (
                      phase !== 'starting' && <ObstacleScreen obstacle={phase} />
                    )}
                  </Overlays>
                </CrashBoundary>
              </View>
            </PaletteContext>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
