import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Hairline } from '@/components/ui/Card';
import { PillButton } from '@/components/ui/PillButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

const STEPS = ['brandStep', 'pricesStep', 'signatureStep'] as const;

/** In a shorter window the steps and the full headline would push Sign in out of sight. */
const ROOMY_FROM = 660;

function Steps() {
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

export type WayIn = 'SignUp' | 'SignIn';

interface Props {
  /** The pitch gives way to them, so that Sign in stays in sight on a small phone. */
  notices?: ReactNode;
  /** Shows a spinner. */
  awaited?: WayIn;
  onChoose: (way: WayIn) => void;
}

/** What Welcome says. A browser shows it before it has the rest of the app, so it imports no store and no navigator. */
export function Pitch({ notices, awaited, onChoose }: Props) {
  const isRoomy = useWindowDimensions().height >= ROOMY_FROM;
  const headline = isRoomy ? styles.headline : styles.smallHeadline;
  return (
    <Column gap={20} style={styles.page}>
      <Text variant="label">{t('common.appName')}</Text>
      {notices}
      <Column gap={18} style={styles.pitch}>
        <Text variant="display" role="heading" style={headline}>
          {t('auth.headline')}
          <Text variant="display" tone="authorised" style={headline}>
            .
          </Text>
        </Text>
        {!notices && (
          <Text tone="secondary" style={styles.promise}>
            {t('auth.promise')}
          </Text>
        )}
      </Column>
      {!notices && isRoomy && <Steps />}
      <Column gap={10}>
        <PillButton label={t('auth.signUp')} busy={awaited === 'SignUp'} onPress={() => onChoose('SignUp')} />
        <PillButton
          kind="quiet"
          label={t('auth.signIn')}
          busy={awaited === 'SignIn'}
          onPress={() => onChoose('SignIn')}
        />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: 8, paddingTop: 24 },
  pitch: { flexGrow: 1, justifyContent: 'center', paddingBottom: 24 },
  headline: { fontSize: 58, lineHeight: 62 },
  smallHeadline: { fontSize: 50, lineHeight: 54 },
  promise: { maxWidth: 270, lineHeight: 22 },
  step: { fontSize: 17 },
});
