import { blankOffer, fold, type Template, type TemplateContent } from '@sales-proposal/core';
import { sortBy } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { starterTemplate, type Trade } from '@/lib/catalogue/starters';
import { currentProvider, useAccount, workspace } from './account';

export const useTemplates = () =>
  sortBy(
    useAccount((account) => account.templates),
    [({ name }) => name.toLowerCase()],
  );

export const addTemplate = (body: TemplateContent) =>
  workspace().queue([{ kind: 'template', action: 'create', id: randomUUID(), label: body.name, body }]);

export const updateTemplate = ({ id, name }: Template, body: Partial<TemplateContent>) =>
  workspace().queue([{ kind: 'template', action: 'update', id, label: body.name ?? name, body }]);

export const deleteTemplate = ({ id, name }: Template) =>
  workspace().queue([{ kind: 'template', action: 'delete', id, label: name }]);

export const templateNamed = (name: string) =>
  useAccount.getState().templates.find((template) => fold(template.name) === fold(name));

/** Gives each trade its template, made of the starters that the catalogue holds, unless it has one already. */
export async function addStarterTemplates(trades: Trade[]) {
  const blank = blankOffer(currentProvider(), workspace().now());
  for (const trade of trades) {
    const template = starterTemplate(trade, blank, useAccount.getState().services);
    if (!templateNamed(template.name)) await addTemplate(template);
  }
}
