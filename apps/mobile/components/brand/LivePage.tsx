import { t } from 'i18next';
import { useEffect, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AfterFirstFrame } from '@/components/ui/AfterFirstFrame';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { OfferPage } from '@/components/wizard/PagePreview';
import { LIGHT } from '@/constants/theme';
import { type BrandForm, brandAsTyped } from '@/lib/brand/brand-form';
import { sampleOffer } from '@/lib/brand/sample-offer';
import { showSheet } from '@/lib/feedback/sheets';
import { useProvider, workspace } from '@/stores/account';
import { useServices } from '@/stores/catalogue';

const PAUSE_MS = 300;
const HEIGHT = 224;
const SCALE = 0.625;

/** The page loads anew for each change, so it waits for a pause in the typing. */
function useSettled<Value>(value: Value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}

function Miniature({ form }: { form: BrandForm }) {
  const saved = useProvider();
  const services = useServices();
  const typed = useSettled(useWatch({ control: form.control, compute: (values) => ({ ...values }) }));
  const page = useMemo(() => {
    const provider = brandAsTyped(saved, typed);
    const offer = sampleOffer(provider, services, workspace().now());
    return { id: provider.id, provider, offer, title: t('brand.preview') };
  }, [saved, typed, services]);

  const enlarge = () =>
    showSheet({ title: t('brand.preview'), tall: true }, () => <OfferPage {...page} style={styles.whole} />);

  return (
    <>
      <View style={styles.miniature}>
        <OfferPage {...page} style={styles.page} />
      </View>
      <IconButton icon="maximize-2" label={t('brand.wholePage')} style={styles.enlarge} onPress={enlarge} />
    </>
  );
}

/** The client's real page in miniature, following the form, with the first services of the catalogue. */
export function LivePage({ form }: { form: BrandForm }) {
  return (
    <Card role="figure" aria-label={t('brand.preview')} style={styles.window}>
      <AfterFirstFrame>
        <Miniature form={form} />
      </AfterFirstFrame>
    </Card>
  );
}

const styles = StyleSheet.create({
  window: { height: HEIGHT, padding: 0, overflow: 'hidden', backgroundColor: LIGHT.card },
  miniature: {
    position: 'absolute',
    width: `${100 / SCALE}%`,
    height: `${100 / SCALE}%`,
    transformOrigin: 'top left',
    transform: [{ scale: SCALE }],
  },
  page: { flex: 1, borderWidth: 0, borderRadius: 0 },
  enlarge: { position: 'absolute', top: 4, right: 4 },
  whole: { flex: 1, marginBottom: 16 },
});
