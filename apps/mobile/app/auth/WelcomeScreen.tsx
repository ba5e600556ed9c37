import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '@/app/routes';
import { Hairline } from '@/components/ui/Card';
import { PillButton } from '@/components/ui/PillButton';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { DARK } from '@/constants/theme';
import { PaletteContext } from '@/hooks/use-palette';
import { useDepartures } from '@/stores/departures';
import { KeptAccounts } from './KeptAccounts';

const STEPS = ['brandStep', 'pricesStep', 'signatureStep'] as const;

function Steps() {
  const { t } = useTranslation();
  return (
    <>
      <Hairline />
      <Row spread wrap>
        {STEPS.map((step, index) => (
          <Column key={step} gap={4}>
            <Text variant="label" tone="authorised">{`0${index + 1}`}</Text>
            <Text variant="figure" style={styles.step}>
              {t(`auth.${step}`)}
            </Text>
          </Column>
        ))}
      </Row>
    </>
  );
}

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  // The pitch gives way to a notice, so that Sign in stays in sight on a small phone.
  const hasNotice = useDepartures(({ kept, erased }) => kept.length + erased.length > 0);
  return (
    <PaletteContext value={DARK}>
      {useIsFocused() && <StatusBar style="light" />}
      <Screen>
        <ScreenScroll centred>
          <Column gap={20} style={styles.page}>
            <Text variant="label">{t('common.appName')}</Text>
            <KeptAccounts />
            <Column gap={18} style={styles.pitch}>
              <Text variant="display" role="heading" style={styles.headline}>
                {t('auth.headline')}
                <Text variant="display" tone="authorised" style={styles.headline}>
                  .
                </Text>
              </Text>
              {!hasNotice && (
                <Text tone="secondary" style={styles.promise}>
                  {t('auth.promise')}
                </Text>
              )}
            </Column>
            {!hasNotice && <Steps />}
            <Column gap={10}>
              <PillButton label={t('auth.signUp')} onPress={() => navigation.navigate('SignUp')} />
              <PillButton
                kind="quiet"
                label={t('auth.signIn')}
                onPress={() => navigation.navigate('SignIn')}
              />
            </Column>
          </Column>
        </ScreenScroll>
      </Screen>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: 8, paddingTop: 24 },
  pitch: { flexGrow: 1, justifyContent: 'center', paddingBottom: 24 },
  headline: { fontSize: 58, lineHeight: 62 },
  promise: { maxWidth: 270, lineHeight: 22 },
  step: { fontSize: 17 },
});
