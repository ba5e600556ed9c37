import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { enableScreens } from 'react-native-screens';
import { closeSheetInstead } from '@/components/sheets/confirm';
import { usePalette } from '@/hooks/use-palette';
import { useAccount } from '@/stores/account';
import { noteInView } from '@/stores/notifications';
import { useSession } from '@/stores/session';
import { ConnectingScreen } from './auth/ConnectingScreen';
import { CredentialsScreen } from './auth/CredentialsScreen';
import { ResetPasswordScreen } from './auth/ResetPasswordScreen';
import { WelcomeScreen } from './auth/WelcomeScreen';
import { LINKING, type Routes, type TabRoutes } from './routes';
import type { useAccountScreens } from './use-account-screens';

// In the browser this is off by default, which leaves hidden tabs within reach of the keyboard.
if (Platform.OS === 'web') enableScreens();

const Stack = createStackNavigator<Routes>();

/** The part of the app that the provider may see now, and the part that they came from. */
function useStage() {
  const signedIn = useSession((session) => session.email !== null);
  const reached = useAccount(({ provider }) =>
    !provider ? 'connecting' : provider.businessName ? 'ready' : 'brandSetup',
  );
  const stage = signedIn ? reached : 'signedOut';
  const [stages, setStages] = useState<Record<'stage' | 'previous', typeof stage>>({
    stage,
    previous: stage,
  });
  if (stages.stage !== stage) setStages({ stage, previous: stages.stage });
  return stages;
}

export function RootNavigator({ screens }: { screens: ReturnType<typeof useAccountScreens> }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { stage, previous } = useStage();
  const still = useReducedMotion() || Platform.OS === 'web';
  const container = useNavigationContainerRef<Routes & TabRoutes>();

  function followScreen() {
    const route = container.getCurrentRoute();
    noteInView({
      listsNews: route?.name === 'Dashboard',
      proposalId: route?.name === 'Detail' ? route.params.id : undefined,
    });
  }

  // The navigator reads the address once, so it waits for the screen that the address may name.
  if (stage !== 'signedOut' && !screens) return <ConnectingScreen />;

  return (
    <NavigationContainer
      ref={container}
      onReady={followScreen}
      onStateChange={followScreen}
      linking={Platform.OS === 'web' ? LINKING : undefined}
      documentTitle={{ formatter: () => t('common.appName') }}
      theme={{
        ...DefaultTheme,
        dark: palette.dark,
        colors: { ...DefaultTheme.colors, background: palette.page },
      }}
    >
      <Stack.Navigator
        screenListeners={{ beforeRemove: closeSheetInstead }}
        screenOptions={{ headerShown: false, cardStyle: { flex: 1 }, animation: still ? 'none' : 'default' }}
      >
        {stage === 'signedOut' && (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="SignUp" component={CredentialsScreen} />
            <Stack.Screen name="SignIn" component={CredentialsScreen} />
            <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
          </>
        )}
        {stage === 'connecting' && <Stack.Screen name="Connecting" component={ConnectingScreen} />}
        {stage === 'brandSetup' && screens && (
          <Stack.Screen name="BrandSetup" component={screens.BrandScreen} />
        )}
        {stage === 'ready' && screens && (
          <>
            <Stack.Screen name="Tabs">
              {() => (
                <screens.TabNavigator firstTab={previous === 'brandSetup' ? 'Catalogue' : 'Dashboard'} />
              )}
            </Stack.Screen>
            <Stack.Screen name="Brand" component={screens.BrandScreen} />
            <Stack.Screen name="ServiceEditor" component={screens.ServiceEditorScreen} />
            <Stack.Screen name="ServicePhotos" component={screens.ServicePhotosScreen} />
            <Stack.Screen name="Starters" component={screens.StartersScreen} />
            <Stack.Screen name="Import" component={screens.ImportScreen} />
            <Stack.Screen name="Wizard" component={screens.WizardScreen} />
            <Stack.Screen name="Detail" component={screens.DetailScreen} />
            <Stack.Screen name="Insights" component={screens.InsightsScreen} />
            <Stack.Screen name="NeedsYou" component={screens.NeedsYouScreen} />
            <Stack.Screen name="Agenda" component={screens.AgendaScreen} />
            <Stack.Screen name="Client" component={screens.ClientScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
