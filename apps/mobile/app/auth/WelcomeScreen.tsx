import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ScreenProps } from '@/app/routes';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { DARK } from '@/constants/theme';
import { PaletteContext } from '@/hooks/use-palette';
import { useDepartures } from '@/stores/departures';
import { KeptAccounts } from './KeptAccounts';
import { Pitch } from './Pitch';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const hasNotice = useDepartures(({ kept, erased }) => kept.length + erased.length > 0);
  return (
    <PaletteContext value={DARK}>
      {useIsFocused() && <StatusBar style="light" />}
      <Screen>
        <ScreenScroll centred>
          <Pitch notices={hasNotice && <KeptAccounts />} onChoose={(way) => navigation.navigate(way)} />
        </ScreenScroll>
      </Screen>
    </PaletteContext>
  );
}
