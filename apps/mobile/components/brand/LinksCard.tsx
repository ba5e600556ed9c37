import { joinParts, LIMITS } from '@sales-proposal/core';
import { t } from 'i18next';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import type { BrandForm } from '@/lib/brand/brand-form';
import { PageCard } from './PageCard';

export function LinksCard({ form: { control } }: { form: BrandForm }) {
  const {
    field: { ref, value, onChange },
    formState: { errors },
  } = useController({ control, name: 'links' });
  const [added, setAdded] = useState<number>();
  const links = value.length > 0 ? value : [''];
  const firstWrong = links.findIndex((_, index) => errors.links?.[index]);

  function add() {
    setAdded(links.length);
    onChange([...links, '']);
  }

  return (
    <PageCard
      icon="link"
      title={t('brand.links')}
      hint={t('brand.linksHint')}
      summary={joinParts(links.map((link) => link.trim().replace(/^https?:\/\/(www\.)?/, '')))}
      hasError={firstWrong >= 0}
    >
      {links.map((link, index) => (
        <Field
          key={index}
          ref={index === firstWrong ? ref : undefined}
          label={t('brand.link', { number: index + 1 })}
          placeholder={t('brand.linkExample')}
          value={link}
          error={errors.links?.[index]?.message}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus={index === added && link === ''}
          onChangeText={(text) => onChange(links.map((each, at) => (at === index ? text : each)))}
          trailing={
            (link !== '' || links.length > 1) && (
              <IconButton
                kind="bare"
                icon="x"
                label={t('brand.removeLink', { number: index + 1 })}
                onPress={() => onChange(links.filter((_, at) => at !== index))}
              />
            )
          }
        />
      ))}
      {links.length < LIMITS.links && !links.includes('') && (
        <Row>
          <Chip icon="plus" label={t('brand.addLink')} onPress={add} />
        </Row>
      )}
    </PageCard>
  );
}
