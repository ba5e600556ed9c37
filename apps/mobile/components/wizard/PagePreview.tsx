import {
  coverOf,
  createDraft,
  type Offer,
  photosOnPage,
  type Provider,
  publicBrand,
  publicProposal,
} from '@sales-proposal/core';
import { renderPreviewPage } from '@sales-proposal/page';
import { useIsFetching } from '@tanstack/react-query';
import { t } from 'i18next';
import { useDeferredValue, useMemo, useState } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Card } from '@/components/ui/Card';
import { LIGHT } from '@/constants/theme';
import { useImage, usePageImages } from '@/hooks/images';
import { useProvider, workspace } from '@/stores/account';
import { useWizard, useWizardState } from '@/stores/wizard';
import { PageFrame } from './PageFrame';

/** Photos arrive one by one, and each would load the page anew, so they are held until the last is in. */
function usePhotosTogether(provider: Provider, offer: Offer) {
  const arrived = usePageImages(photosOnPage(provider, offer), coverOf(provider, offer)?.id);
  const areMoreComing = useIsFetching({ queryKey: ['image'] }) > 0;
  const [shown, setShown] = useState(arrived);
  if (!areMoreComing && shown !== arrived) setShown(arrived);
  return shown;
}

interface Props {
  id: string;
  provider: Provider;
  offer: Offer;
  title: string;
  style: StyleProp<ViewStyle>;
}

/** The client's real page, drawn on the phone by the code that the server uses. */
export function OfferPage({ id, provider, offer, title, style }: Props) {
  const logo = useImage(provider.logoId, 'large');
  const images = usePhotosTogether(provider, offer);
  const html = useMemo(() => {
    const draft = createDraft({ id, providerId: provider.id, publicToken: null }, offer, workspace().now());
    const brand = publicBrand({ ...provider, logoShape: logo?.shape ?? null }, logo?.uri ?? null);
    const page = { brand, images, proposal: publicProposal(draft) };
    return renderPreviewPage(page);
  }, [id, provider, offer, logo, images]);

  return (
    <Card style={[styles.frame, style]}>
      {/* A frame that loaded a second page would add a step to the browser's history. */}
      <PageFrame key={html} html={html} title={title} />
    </Card>
  );
}

export function PagePreview({ style }: Pick<Props, 'style'>) {
  const provider = useProvider();
  const { id } = useWizard();
  const offer = useDeferredValue(useWizardState((state) => state.offer));
  return <OfferPage id={id} provider={provider} offer={offer} title={t('wizard.preview')} style={style} />;
}

const styles = StyleSheet.create({ frame: { padding: 0, overflow: 'hidden', backgroundColor: LIGHT.card } });
