import { reusablePart, type Template } from '@sales-proposal/core';
import { t } from 'i18next';
import { useState } from 'react';
import { Chip } from '@/components/ui/Chip';
import { ChipStrip } from '@/components/ui/ChipStrip';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { templateStart } from '@/lib/proposals/templates';
import { currentProvider } from '@/stores/account';
import { currentCatalogue } from '@/stores/catalogue';
import { useTemplates } from '@/stores/templates';
import { useWizard } from '@/stores/wizard';
import { manageTemplates } from './template-sheets';

/** Offered while a proposal has no lines. It stands on the first step, so a blank proposal costs no extra tap. */
export function TemplateChoice() {
  const { store, dispatch } = useWizard();
  const templates = useTemplates();
  const [blank] = useState(store.getState().offer);
  const [picked, setPicked] = useState<(ReturnType<typeof templateStart> & { id: string }) | null>(null);
  if (blank.lines.length > 0 || templates.length === 0) return null;

  function pick(template: Template) {
    if (template.id === picked?.id) {
      if (dispatch({ type: 'startFromTemplate', content: reusablePart(blank) })) setPicked(null);
      return;
    }
    const start = templateStart(template, {
      offer: blank,
      brand: currentProvider(),
      catalogue: currentCatalogue(),
    });
    if (dispatch({ type: 'startFromTemplate', content: start.withoutGone }))
      setPicked({ ...start, id: template.id });
  }

  function keepGone() {
    if (picked && dispatch({ type: 'startFromTemplate', content: picked.whole }))
      setPicked({ ...picked, gone: [] });
  }

  return (
    <>
      <Section
        title={t('templates.start')}
        aside={
          <IconButton
            kind="bare"
            icon="more-horizontal"
            label={t('templates.manage')}
            onPress={manageTemplates}
          />
        }
      >
        <ChipStrip>
          <Row role="radiogroup" aria-label={t('templates.start')}>
            {templates.map((template) => (
              <Chip
                key={template.id}
                icon={template.id === picked?.id ? 'check' : 'bookmark'}
                label={template.name}
                selected={template.id === picked?.id}
                onPress={() => pick(template)}
              />
            ))}
          </Row>
        </ChipStrip>
      </Section>
      {picked && picked.gone.length > 0 && (
        <Notice
          kind="warning"
          message={t('templates.gone', { names: picked.gone.map((line) => line.nameSnapshot).join(', ') })}
        >
          <Chip label={t('templates.keepGone')} onPress={keepGone} />
        </Notice>
      )}
    </>
  );
}
