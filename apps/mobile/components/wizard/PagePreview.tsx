import { coverOf, createDraft, photosOnPage, publicBrand, publicProposal } from '@sales-proposal/core';
import { renderPreviewPage } from '@sales-proposal/page';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Card } from '@/components/ui/Card';
import { LIGHT } from '@/constants/theme';
import { useImage, usePageImages } from '@/hooks/images';
import { useProvider, workspace } from '@/stores/account';
import { useWizard, useWizardState } from '@/stores/wizard';
import { PageFrame } from './PageFrame';

/** The client's real page, drawn on the phone by the code that the server uses. */
export function PagePreview({ style }: { style: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const provider = useProvider();
  const { id } = useWizard();
  const offer = useDeferredValue(useWizardState((state) => state.offer));
  const logo = useImage(provider.logoId, 'large');
  const images = usePageImages(photosOnPage(provider, offer), coverOf(provider, offer)?.id);
  const html = useMemo(() => {
    const draft = createDraft({ id, providerId: provider.id, publicToken: null }, offer, workspace().now());
    const brand = publicBrand({ ...provider, logoShape: logo?.shape ?? null }, logo?.uri ?? null);
    const page = { brand, images, proposal: publicProposal(draft) };
    return renderPreviewPage(page);
  }, [id, provider, offer, logo, images]);

  return (
    <Card style={[styles.frame, style]}>
      {/* A frame that loaded a second page would add a step to the browser's history. */}
      <PageFrame key={html} html={html} title={t('wizard.preview')} />
    </Card>
  );
}

const styles = StyleSheet.create({ frame: { padding: 0, overflow: 'hidden', backgroundColor: LIGHT.card } });
