import type { Service } from '@sales-proposal/core';
import { uniq } from 'es-toolkit';
import { t } from 'i18next';
import { showMenu } from '@/components/sheets/menu';
import { showSheet } from '@/lib/feedback/sheets';
import { toast, undo } from '@/lib/feedback/toasts';
import { currentCategories, orderCategories, servicesIn, updateServices } from '@/stores/catalogue';
import { CategoryNameSheet, CategoryOrderSheet } from './CategorySheets';

const askName = (title: string, current?: string) =>
  showSheet<string>({ title, tall: true }, (close) => <CategoryNameSheet current={current} onSave={close} />);

/** Puts services in a category, and the sections in `order`. */
async function file(services: Service[], category: string | null, order: string[], message: string) {
  const before = currentCategories();
  const moved = services.filter((service) => service.category !== category);
  await updateServices(moved, () => ({ category }));
  await orderCategories(order);
  const putBack = async () => {
    await updateServices(moved, (service) => ({ category: service.category }));
    await orderCategories(before);
  };
  toast(message, undo(putBack));
}

/** Archived services follow too. The name of another category joins the two, in that one's place. */
async function rename(category: string) {
  const name = await askName(t('categories.rename'), category);
  if (!name || name === category) return;
  const before = currentCategories();
  const order = before.includes(name) ? before : before.map((each) => (each === category ? name : each));
  await file(servicesIn(category), name, uniq(order), t('categories.didRename'));
}

export const reorderCategories = () =>
  showSheet({ title: t('categories.reorder'), tall: true }, () => <CategoryOrderSheet />);

export function moveToCategory(services: Service[], onMoved: () => void) {
  const categories = currentCategories();
  async function moveTo(category: string | null | undefined) {
    if (category === undefined) return;
    await file(services, category, categories, t('categories.didMove', { count: services.length }));
    onMoved();
  }
  return showMenu({ title: t('categories.move') }, [
    { icon: 'plus', label: t('categories.new'), onPress: () => askName(t('categories.new')).then(moveTo) },
    ...categories.map((name) => ({ icon: 'folder' as const, label: name, onPress: () => moveTo(name) })),
    categories.length > 0 && { icon: 'x', label: t('categories.none'), onPress: () => moveTo(null) },
  ]);
}

export const showCategoryMenu = (category: string | null, onSelect: () => void) =>
  showMenu({ title: category ?? t('categories.none'), titleIsTyped: category !== null }, [
    category !== null && { icon: 'edit-2', label: t('categories.rename'), onPress: () => rename(category) },
    { icon: 'check-square', label: t('categories.select'), onPress: onSelect },
    currentCategories().length > 1 && {
      icon: 'move',
      label: t('categories.reorder'),
      onPress: reorderCategories,
    },
  ]);
