import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { t } from 'i18next';
import { useState } from 'react';
import { Platform } from 'react-native';
import { closeSheetInstead } from '@/components/sheets/confirm';
import { usePalette } from '@/hooks/use-palette';
import { useAccount } from '@/stores/account';
import { noteInView } from '@/stores/notifications';
import { useSession } from '@/stores/session';
import { ConnectingScreen } from './auth/ConnectingScreen';
import { CredentialsScreen } from './auth/CredentialsScreen';
import { ResetPasswordScreen } from './auth/ResetPasswordScreen';
import { WelcomeScreen } from './auth/WelcomeScreen';
import { ImportScreen } from './catalogue/ImportScreen';
import { ServiceEditorScreen } from './catalogue/ServiceEditorScreen';
import { ServicePhotosScreen } from './catalogue/ServicePhotosScreen';
import { AgendaScreen } from './dashboard/AgendaScreen';
import { ClientScreen } from './dashboard/ClientScreen';
import { InsightsScreen } from './dashboard/InsightsScreen';
import { NeedsYouScreen } from './dashboard/NeedsYouScreen';
import { BrandScreen } from './onboarding/BrandScreen';
import { StartersScreen } from './onboarding/StartersScreen';
import { DetailScreen } from './proposal/DetailScreen';
import { WizardScreen } from './proposal/WizardScreen';
import { linkingOver, type Routes, type TabRoutes } from './routes';
import { Stack, useStackOptions } from './stack';
import { TabNavigator } from './tabs/TabNavigator';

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

export function RootNavigator() {
  const palette = usePalette();
  const { stage, previous } = useStage();
  const screenOptions = useStackOptions();
  const container = useNavigationContainerRef<Routes & TabRoutes>();

  function followScreen() {
    const route = container.getCurrentRoute();
    noteInView({
      listsNews: route?.name === 'Dashboard',
      proposalId: route?.name === 'Detail' ? route.params.id : undefined,
    });
  }

  return (
    <NavigationContainer
      ref={container}
      onReady={followScreen}
      onStateChange={followScreen}
      linking={Platform.OS === 'web' ? linkingOver(stage === 'signedOut' ? 'Welcome' : 'Tabs') : undefined}
      documentTitle={{ formatter: () => t('common.appName') }}
      theme={{
        ...DefaultTheme,
        dark: palette.dark,
        colors: { ...DefaultTheme.colors, background: palette.page },
      }}
    >
      <Stack.Navigator screenListeners={{ beforeRemove: closeSheetInstead }} screenOptions={screenOptions}>
        {stage === 'signedOut' && (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="SignUp" component={CredentialsScreen} />
            <Stack.Screen name="SignIn" component={CredentialsScreen} />
            <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
          </>
        )}
        {stage === 'connecting' && <Stack.Screen name="Connecting" component={ConnectingScreen} />}
        {stage === 'brandSetup' && <Stack.Screen name="BrandSetup" component={BrandScreen} />}
        {stage === 'ready' && (
          <>
            <Stack.Screen name="Tabs">
              {() => <TabNavigator firstTab={previous === 'brandSetup' ? 'Catalogue' : 'Dashboard'} />}
            </Stack.Screen>
            <Stack.Screen name="Brand" component={BrandScreen} />
            <Stack.Screen name="ServiceEditor" component={ServiceEditorScreen} />
            <Stack.Screen name="ServicePhotos" component={ServicePhotosScreen} />
            <Stack.Screen name="Starters" component={StartersScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="Wizard" component={WizardScreen} />
            <Stack.Screen name="Detail" component={DetailScreen} />
            <Stack.Screen name="Insights" component={InsightsScreen} />
            <Stack.Screen name="NeedsYou" component={NeedsYouScreen} />
            <Stack.Screen name="Agenda" component={AgendaScreen} />
            <Stack.Screen name="Client" component={ClientScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
