import { businessCountry, CENTRE, countriesIn, joinParts, LIMITS, TYPE_STYLES } from '@sales-proposal/core';
import { t } from 'i18next';
import { useFormState, useWatch } from 'react-hook-form';
import { PhotoPicker } from '@/components/images/PhotoPicker';
import { pickFromList } from '@/components/sheets/SearchList';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { FormField } from '@/components/ui/FormField';
import { PickerField } from '@/components/ui/PickerField';
import { Section } from '@/components/ui/Section';
import type { BrandForm } from '@/lib/brand/brand-form';
import { currentLocale } from '@/lib/i18n';
import { FocusPicker } from './FocusPicker';
import { LinksCard } from './LinksCard';
import { PageCard } from './PageCard';
import { PaymentCard } from './PaymentCard';

const EDITED = { shouldDirty: true };

function CoverCard({ form: { control, setValue } }: { form: BrandForm }) {
  const [id, focus] = useWatch({ control, name: ['coverId', 'coverFocus'] });
  function replace([added = null]: (string | null)[]) {
    setValue('coverId', added, EDITED);
    setValue('coverFocus', CENTRE, EDITED);
  }
  return (
    <PageCard
      icon="image"
      title={t('brand.cover')}
      hint={t('brand.coverHint')}
      summary={id ? t('brand.coverSet') : ''}
      photoId={id}
    >
      <PhotoPicker label={t('brand.coverPhoto')} ids={id ? [id] : []} most={1} onChange={replace} />
      <FocusPicker id={id} focus={focus} onChange={(moved) => setValue('coverFocus', moved, EDITED)} />
    </PageCard>
  );
}

function TypeCard({ form: { control, setValue } }: { form: BrandForm }) {
  const style = useWatch({ control, name: 'typeStyle' });
  return (
    <PageCard
      icon="type"
      title={t('brand.typeStyle')}
      hint={t(`brand.${style}Hint`)}
      summary={t(`brand.${style}`)}
    >
      <ChoiceChips
        label={t('brand.headings')}
        options={TYPE_STYLES.map((value) => ({ value, label: t(`brand.${value}`) }))}
        value={style}
        onChange={(value) => setValue('typeStyle', value, EDITED)}
      />
    </PageCard>
  );
}

function GalleryCard({ form: { control, setValue } }: { form: BrandForm }) {
  const ids = useWatch({ control, name: 'galleryIds' });
  const most = LIMITS.gallery;
  return (
    <PageCard
      icon="grid"
      title={t('brand.gallery')}
      hint={t('brand.galleryHint', { most })}
      summary={ids.length > 0 ? t('photos.count', { held: ids.length, most }) : ''}
      photoId={ids[0]}
    >
      <PhotoPicker
        label={t('brand.galleryPhotos')}
        ids={ids}
        most={most}
        onChange={(held) => setValue('galleryIds', held, EDITED)}
      />
    </PageCard>
  );
}

const TEXTS = {
  defaultGreeting: { icon: 'message-circle', limit: LIMITS.notes },
  about: { icon: 'users', limit: LIMITS.about },
} as const;

function TextCard({ form: { control }, name }: { form: BrandForm; name: keyof typeof TEXTS }) {
  const text = useWatch({ control, name });
  const { errors } = useFormState({ control, name });
  const { icon, limit } = TEXTS[name];
  const title = t(`brand.${name}`);
  return (
    <PageCard
      icon={icon}
      title={title}
      hint={t(`brand.${name}Hint`)}
      summary={text?.trim() ?? ''}
      hasError={name in errors}
    >
      <FormField
        control={control}
        name={name}
        label={title}
        placeholder={t(`brand.${name}Example`)}
        limit={limit}
        multiline
      />
    </PageCard>
  );
}

const DETAILS = ['legalName', 'taxId', 'address'] as const;

function CountryField({ form: { control, setValue } }: { form: BrandForm }) {
  const country = useWatch({ control, compute: businessCountry });
  const countries = countriesIn(currentLocale());

  async function chooseCountry() {
    const options = countries.map(({ code, name, prefix }) => ({ value: code, label: name, detail: prefix }));
    const picked = await pickFromList(t('brand.country'), options, country);
    if (picked) setValue('country', picked, EDITED);
  }

  const shown = countries.find(({ code }) => code === country);
  return (
    <PickerField
      label={t('brand.country')}
      value={joinParts([shown?.name, shown?.prefix])}
      onPress={chooseCountry}
    />
  );
}

function DetailsCard({ form }: { form: BrandForm }) {
  const { control } = form;
  const typed = useWatch({ control, name: DETAILS });
  const { errors } = useFormState({ control, name: DETAILS });
  return (
    <PageCard
      icon="briefcase"
      title={t('brand.details')}
      hint={t('brand.detailsHint')}
      summary={joinParts(typed.map((text) => text?.trim()))}
      hasError={DETAILS.some((name) => name in errors)}
    >
      <FormField
        control={control}
        name="legalName"
        label={t('brand.legalName')}
        limit={LIMITS.legalName}
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="taxId"
        label={t('brand.taxId')}
        limit={LIMITS.taxId}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="address"
        label={t('brand.address')}
        limit={LIMITS.address}
        autoComplete="street-address"
        multiline
      />
      <CountryField form={form} />
    </PageCard>
  );
}

/** What makes the page a brochure. Each card can wait. */
export function PageCards({ form }: { form: BrandForm }) {
  return (
    <Section title={t('brand.page')}>
      <CoverCard form={form} />
      <TypeCard form={form} />
      <TextCard form={form} name="defaultGreeting" />
      <GalleryCard form={form} />
      <TextCard form={form} name="about" />
      <LinksCard form={form} />
      <DetailsCard form={form} />
      <PaymentCard form={form} />
    </Section>
  );
}
