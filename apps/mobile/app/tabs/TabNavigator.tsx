import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { t } from 'i18next';
import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TabRoutes } from '@/app/routes';
import { SettingsScreen } from '@/app/settings/SettingsScreen';
import { TabScene } from '@/app/stack';
import { Icon } from '@/components/ui/Icon';
import { TYPEFACES } from '@/constants/fonts';
import { usePalette } from '@/hooks/use-palette';
import { useStack } from '@/hooks/use-stack';
import { buzz } from '@/lib/feedback/haptics';
import { useLanguage } from '@/stores/language';
import { useNotifications } from '@/stores/notifications';
import { CatalogueScreen } from './CatalogueScreen';
import { DashboardScreen } from './DashboardScreen';

const Tabs = createBottomTabNavigator<TabRoutes>();
const ICONS = { Dashboard: 'home', Catalogue: 'grid', Settings: 'settings' } as const;

/** Android cannot blur cheaply, so there the bar is nearly opaque instead. */
function Frost() {
  const { dark, page } = usePalette();
  const blurs = Platform.OS !== 'android';
  return (
    <>
      {blurs && <BlurView intensity={60} tint={dark ? 'dark' : 'light'} style={StyleSheet.absoluteFill} />}
      <View style={[StyleSheet.absoluteFill, { backgroundColor: `${page}${blurs ? 'B8' : 'FA'}` }]} />
    </>
  );
}

function useOpenTappedNotification() {
  const navigation = useStack();
  const tapped = useNotifications((state) => state.tapped);
  useEffect(() => {
    if (!tapped) return;
    useNotifications.setState({ tapped: null });
    navigation.navigate('Detail', { id: tapped });
  }, [navigation, tapped]);
}

export function TabNavigator({ firstTab }: { firstTab: keyof TabRoutes }) {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const locale = useLanguage((language) => language.locale);
  const hasNews = useNotifications(({ unseen }) => unseen.length > 0);
  useOpenTappedNotification();

  return (
    <Tabs.Navigator
      initialRouteName={firstTab}
      // Settings is a tab, so these are the only screens that a change of language can meet.
      screenLayout={({ children }) => <TabScene key={locale}>{children}</TabScene>}
      screenListeners={{ tabPress: () => buzz('select') }}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarActiveTintColor: palette.text,
        tabBarInactiveTintColor: palette.secondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: 62 + bottom, borderColor: palette.hairline }],
        tabBarBackground: () => <Frost />,
        tabBarIcon: ({ focused }) => (
          <Icon name={ICONS[route.name]} size={22} tone={focused ? 'text' : 'secondary'} />
        ),
      })}
    >
      <Tabs.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={{
          title: t('dashboard.title'),
          tabBarBadge: hasNews ? '' : undefined,
          tabBarBadgeStyle: [styles.dot, { backgroundColor: palette.authorised }],
        }}
      />
      <Tabs.Screen name="Catalogue" component={CatalogueScreen} options={{ title: t('catalogue.title') }} />
      <Tabs.Screen name="Settings" component={SettingsScreen} options={{ title: t('settings.title') }} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', borderTopWidth: 1, paddingTop: 4, elevation: 0 },
  dot: { minWidth: 10, height: 10, top: 0, end: 0 },
  label: { fontFamily: TYPEFACES.emphasis, fontWeight: 'normal', fontSize: 11 },
});
