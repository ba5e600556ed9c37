import { DEFAULT_BRAND, type Paint, paintOf, parseHexColor } from '@sales-proposal/core';
import { t } from 'i18next';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { LIGHT } from '@/constants/theme';
import type { BrandForm } from '@/lib/brand/brand-form';
import type { ShownImage } from '@/lib/images/show';
import { LogoTile } from './LogoTile';

function BrandTick({ fill, edge, text }: Paint) {
  return (
    <Svg width={24} height={24} viewBox="0 0 24 24">
      <Rect x={1} y={1} width={22} height={22} rx={7} fill={fill} stroke={edge} strokeWidth={1.5} />
      <Path
        d="M7 12.5l3.5 3.5 6.5-7.5"
        fill="none"
        stroke={text}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** The header and button of the client's page, following the form as it is typed. */
export function BrandPreview({ form: { control }, logo }: { form: BrandForm; logo: ShownImage | null }) {
  const [name, primaryColor, accentColor, lng] = useWatch({
    control,
    name: ['businessName', 'primaryColor', 'accentColor', 'locale'],
  });
  const primary = paintOf(parseHexColor(primaryColor) ?? DEFAULT_BRAND.primaryColor);
  const accent = paintOf(parseHexColor(accentColor) ?? DEFAULT_BRAND.accentColor);

  return (
    <Card role="figure" aria-label={t('brand.preview')} style={styles.page}>
      <Row
        gap={12}
        style={[styles.band, styles.header, { backgroundColor: primary.fill, borderColor: primary.edge }]}
      >
        {logo && <LogoTile logo={logo} height={40} maxWidth={130} />}
        <Text variant="strong" numberOfLines={2} style={[styles.name, { color: primary.text }]}>
          {name.trim() || t('brand.namePlaceholder')}
        </Text>
      </Row>
      <Row gap={10} style={styles.band}>
        <BrandTick {...primary} />
        <Text grow variant="small" style={styles.ink}>
          {t('brand.sampleService', { lng })}
        </Text>
        <View style={[styles.button, { backgroundColor: accent.fill, borderColor: accent.edge }]}>
          <Text variant="control" style={{ color: accent.text }}>
            {t('brand.sampleButton', { lng })}
          </Text>
        </View>
      </Row>
    </Card>
  );
}

// The client's page is white in both modes.
const styles = StyleSheet.create({
  page: { padding: 0, gap: 0, overflow: 'hidden', backgroundColor: LIGHT.card },
  band: { paddingHorizontal: 16, paddingVertical: 10 },
  header: { minHeight: 62, borderBottomWidth: 1 },
  name: { fontSize: 17 },
  ink: { color: LIGHT.text },
  button: { borderRadius: 10, borderWidth: 1, paddingHorizontal: 16, paddingVertical: 8 },
});
