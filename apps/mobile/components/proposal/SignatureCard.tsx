import { type Agreement, formatInstant, SIGNATURE_BOX } from '@sales-proposal/core';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { LIGHT, RADIUS } from '@/constants/theme';
import { currentLocale } from '@/lib/i18n';

export function SignatureCard({ agreement: { frozen, offer } }: { agreement: Agreement }) {
  const { signerName, signerEmail, signatureSvg, signedAt } = frozen;
  return (
    <Section title={t('proposal.signedBy')}>
      <Card>
        <View
          accessible
          role="img"
          aria-label={t('proposal.signatureOf', { name: signerName })}
          style={styles.paper}
        >
          <SvgXml xml={signatureSvg} width="100%" height="100%" />
        </View>
        <Column gap={2}>
          <Text variant="strong" selectable>
            {signerName}
          </Text>
          <Text selectable>{signerEmail}</Text>
          <Text variant="small">{formatInstant(signedAt, offer.timeZone, currentLocale(), 'record')}</Text>
        </Column>
      </Card>
    </Section>
  );
}

// The ink is dark, so its paper stays light in both modes.
const styles = StyleSheet.create({
  paper: {
    aspectRatio: SIGNATURE_BOX.width / SIGNATURE_BOX.height,
    borderRadius: RADIUS.control,
    backgroundColor: LIGHT.page,
  },
});
