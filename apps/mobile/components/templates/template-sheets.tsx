import { zodResolver } from '@hookform/resolvers/zod';
import {
  LIMITS,
  type Offer,
  type Template,
  type TemplateContent,
  templateContentSchema,
  templateOf,
  withoutDefaults,
} from '@sales-proposal/core';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { confirm } from '@/components/sheets/confirm';
import { useUnsaved } from '@/components/sheets/SheetForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormField } from '@/components/ui/FormField';
import { IconButton } from '@/components/ui/IconButton';
import { PillButton } from '@/components/ui/PillButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { showSheet } from '@/lib/feedback/sheets';
import { toast } from '@/lib/feedback/toasts';
import { addTemplate, deleteTemplate, templateNamed, updateTemplate, useTemplates } from '@/stores/templates';

const wordingSchema = withoutDefaults(templateContentSchema).pick({ name: true, notes: true });
type Wording = Pick<TemplateContent, 'name' | 'notes'>;

function WordingForm({ start, onSave }: { start: Wording; onSave: (wording: Wording) => void }) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(wordingSchema),
    defaultValues: { name: start.name, notes: start.notes },
  });
  useUnsaved(formState.isDirty);
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('templates.name')}
        hint={t('templates.keeps')}
        limit={LIMITS.title}
        selectTextOnFocus
      />
      {start.notes !== null && (
        <FormField
          control={control}
          name="notes"
          label={t('templates.greeting')}
          hint={t('templates.greetingHint')}
          limit={LIMITS.notes}
          multiline
        />
      )}
      <PillButton label={t('common.save')} onPress={handleSubmit((wording) => onSave(wording))} />
    </>
  );
}

const askWording = (title: string, start: Wording) =>
  showSheet<Wording>({ title }, (close) => <WordingForm start={start} onSave={close} />);

/** Saving under a name that is taken replaces that template, which is how one is brought up to date. */
export async function saveAsTemplate(offer: Offer) {
  const wording = await askWording(t('templates.save'), templateOf(offer, offer.title));
  if (!wording) return;
  const { data, error } = templateContentSchema.safeParse({ ...templateOf(offer, wording.name), ...wording });
  if (!data) return toast(t('templates.unfit', { reason: error.issues[0]?.message }), { kind: 'error' });

  const namesake = templateNamed(data.name);
  const replaces =
    namesake &&
    (await confirm({
      title: t('templates.replaceTitle'),
      text: t('templates.replaceText', { name: namesake.name }),
      yes: t('templates.replace'),
      no: t('proposal.keepBoth'),
    }));
  if (namesake && replaces === undefined) return;
  await (namesake && replaces ? updateTemplate(namesake, data) : addTemplate(data));
  toast(t('templates.saved'));
}

async function rename(template: Template) {
  const wording = await askWording(t('templates.one'), template);
  if (wording) await updateTemplate(template, wording);
}

async function remove(template: Template) {
  const agreed = await confirm({
    title: t('templates.deleteTitle'),
    text: t('templates.deleteText', { name: template.name }),
    yes: t('common.delete'),
    no: t('proposal.keep'),
    destructive: true,
  });
  if (agreed) await deleteTemplate(template);
}

function TemplateList() {
  const templates = useTemplates();
  if (templates.length === 0)
    return <EmptyState icon="bookmark" title={t('templates.none')} text={t('templates.howTo')} />;
  return (
    <>
      {templates.map((template) => (
        <Row key={template.id} gap={0}>
          <Column grow>
            <Text variant="strong">{template.name}</Text>
            <Text variant="small">{t('catalogue.count', { count: template.lines.length })}</Text>
          </Column>
          <IconButton
            icon="edit-2"
            label={t('templates.rename', { name: template.name })}
            onPress={() => rename(template)}
          />
          <IconButton
            icon="trash-2"
            label={t('templates.delete', { name: template.name })}
            onPress={() => remove(template)}
          />
        </Row>
      ))}
      <Text variant="small">{t('templates.howTo')}</Text>
    </>
  );
}

export const manageTemplates = () => showSheet({ title: t('templates.title') }, () => <TemplateList />);
