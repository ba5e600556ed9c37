import { zodResolver } from '@hookform/resolvers/zod';
import { fold, LIMITS, pickFields, type Service, serviceContentSchema } from '@sales-proposal/core';
import { t } from 'i18next';
import { useDeferredValue, useMemo, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import type { ScreenProps } from '@/app/routes';
import { deleteAfterAsking, setArchived } from '@/components/catalogue/service-actions';
import { UnitField } from '@/components/catalogue/UnitField';
import { PhotoPicker } from '@/components/images/PhotoPicker';
import { showMenu } from '@/components/sheets/menu';
import { AfterFirstFrame } from '@/components/ui/AfterFirstFrame';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { movesOnTo } from '@/components/ui/Field';
import { FormField, PriceField } from '@/components/ui/FormField';
import { FormSwitch } from '@/components/ui/FormSwitch';
import { TopBar } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { ButtonPair } from '@/components/ui/ButtonPair';
import { RowsCard } from '@/components/ui/Card';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { SuggestingField } from '@/components/ui/SuggestingField';
import { Text } from '@/components/ui/Text';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useStack } from '@/hooks/use-stack';
import { categoriesOf, categoryNamed } from '@/lib/catalogue/ordering';
import {
  QUANTITY_RULES,
  serviceChanges,
  serviceFormSchema,
  serviceFormValues,
} from '@/lib/catalogue/service-form';
import { toast } from '@/lib/feedback/toasts';
import { useProvider } from '@/stores/account';
import { addServices, duplicateService, editService, findService, useServices } from '@/stores/catalogue';
import { whenImagesAreReady } from '@/stores/images';

export function ServiceEditorScreen({ route }: ScreenProps<'ServiceEditor'>) {
  const [added, setAdded] = useState(0);
  const id = route.params?.id;
  return <ServiceForm key={id ?? added} id={id} onAddAnother={() => setAdded(added + 1)} />;
}

function NamesakeWarning({ name, among }: { name: string; among: Service[] }) {
  // Folding a large catalogue's names must not hold up the form's first frame.
  const searched = useDeferredValue(among, []);
  const byName = useMemo(() => new Map(searched.map((other) => [fold(other.name), other])), [searched]);
  const namesake = byName.get(fold(name));
  if (!namesake) return null;
  const message = t(namesake.archived ? 'service.sameNameArchived' : 'service.sameName', {
    name: namesake.name,
  });
  return <Notice kind="warning" message={message} />;
}

function ServiceForm({ id, onAddAnother }: { id?: string; onAddAnother: () => void }) {
  const navigation = useStack();
  const { currency } = useProvider();
  // As it was when the form opened, so that only the fields changed here are saved.
  const [service] = useState(() => findService(id));
  const { control, handleSubmit, setFocus, setValue, formState } = useForm({
    resolver: useMemo(() => zodResolver(serviceFormSchema(currency)), [currency]),
    defaultValues: serviceFormValues(service, currency),
  });
  const [name, required, quantityRule] = useWatch({ control, name: ['name', 'required', 'quantityRule'] });
  const services = useServices();
  // As the form opened, so that a new service is not its own namesake once it is saved.
  const [{ others, categories }] = useState(() => {
    const rest = services.filter((other) => other.id !== id);
    return { others: rest, categories: categoriesOf(rest, []) };
  });
  const isGone = !services.some((other) => other.id === id) && service !== undefined;
  const leave = useLeaveGuard(formState.isDirty);

  const submitThen = (next: () => unknown) =>
    handleSubmit(async (typed) => {
      const content = { ...typed, category: categoryNamed(typed.category, categories) };
      if (!service) await addServices([content]);
      else if (isGone)
        await addServices([{ ...pickFields(service, serviceContentSchema.shape), ...content }]);
      else {
        const changes = serviceChanges(service, content, currency);
        if (Object.keys(changes).length > 0) await editService(service, changes);
      }
      toast(t(isGone ? 'conflict.serviceAddedAgain' : 'service.saved'));
      await next();
    });
  const saveThen = (next: () => unknown) => () => whenImagesAreReady().then(() => submitThen(next)());

  async function duplicate(original: Service) {
    const copyId = await duplicateService(findService(original.id) ?? original);
    toast(t('service.duplicated'));
    navigation.navigate('ServiceEditor', { id: copyId });
  }

  const openMenu = (saved: Service) =>
    showMenu({ title: saved.name, titleIsTyped: true }, [
      { icon: 'copy', label: t('common.duplicate'), onPress: saveThen(() => duplicate(saved)) },
      {
        icon: 'archive',
        label: t(saved.archived ? 'catalogue.restore' : 'catalogue.archive'),
        onPress: saveThen(() => setArchived([saved], !saved.archived).then(leave)),
      },
      {
        icon: 'trash-2',
        label: t('common.delete'),
        destructive: true,
        onPress: async () => (await deleteAfterAsking(saved)) && leave(),
      },
    ]);

  function chooseRule(rule: typeof quantityRule) {
    setValue('quantityRule', rule, { shouldDirty: true });
    if (rule === 'any' || rule === 'fixed') setValue('minQuantity', '');
    setValue('perHeads', rule === 'tied' ? String(service?.perHeads ?? 1) : '');
  }

  // A required line's quantity is fixed unless it is given a minimum.
  const rules = QUANTITY_RULES.filter((rule) => !required || rule !== 'any');
  const rule = rules.includes(quantityRule) ? quantityRule : 'fixed';

  return (
    <Screen
      footer={
        <ButtonPair>
          {!service && (
            <PillButton kind="quiet" label={t('service.saveAndAdd')} onPress={saveThen(onAddAnother)} />
          )}
          <PillButton label={t('common.save')} onPress={saveThen(leave)} />
        </ButtonPair>
      }
    >
      <TopBar title={t(service ? 'service.edit' : 'service.new')}>
        {service && !isGone && (
          <IconButton
            icon="more-horizontal"
            label={t('common.moreActions')}
            onPress={() => openMenu(service)}
          />
        )}
      </TopBar>
      <ScreenScroll>
        {isGone && formState.isDirty && <Notice kind="warning" message={t('conflict.serviceGone')} />}
        <FormField
          control={control}
          name="name"
          label={t('service.name')}
          limit={LIMITS.name}
          autoFocus={!service}
          {...movesOnTo(() => setFocus('unitPrice'))}
        />
        <NamesakeWarning name={name} among={others} />
        <PriceField
          control={control}
          name="unitPrice"
          label={t('service.price')}
          currency={currency}
          {...movesOnTo(() => setFocus('unitLabel'))}
        />
        <UnitField control={control} name="unitLabel" />
        <FormField
          control={control}
          name="description"
          label={t('service.description')}
          limit={LIMITS.description}
          hint={t('service.descriptionHint')}
          multiline
        />
        <Controller
          control={control}
          name="photoIds"
          render={({ field }) => (
            <PhotoPicker
              label={t('photos.title')}
              ids={field.value}
              most={LIMITS.photos}
              onChange={field.onChange}
            />
          )}
        />
        <AfterFirstFrame>
          <RowsCard>
            <FormSwitch
              control={control}
              name="required"
              label={t('offer.required')}
              hint={t('offer.requiredHint')}
            />
            <FormSwitch
              control={control}
              name="defaultSelected"
              label={t('offer.preselected')}
              hint={t('offer.preselectedHint')}
            />
          </RowsCard>
          <ChoiceChips
            label={t('service.quantityRule')}
            options={rules.map((value) => ({ value, label: t(`service.${value}`) }))}
            value={rule}
            onChange={chooseRule}
          >
            <Text variant="small">{t(`service.${rule}Hint`)}</Text>
          </ChoiceChips>
          {rule === 'tied' && (
            <FormField
              control={control}
              name="perHeads"
              label={t('service.perHeads')}
              hint={t('service.perHeadsHint')}
              inputMode="numeric"
              selectTextOnFocus
            />
          )}
          {(rule === 'minimum' || rule === 'tied') && (
            <FormField
              control={control}
              name="minQuantity"
              label={t('service.minQuantity')}
              inputMode="numeric"
            />
          )}
          <SuggestingField
            control={control}
            name="category"
            label={t('service.category')}
            placeholder={t('service.categoryPlaceholder')}
            limit={LIMITS.name}
            suggestions={categories}
          />
          <PriceField
            control={control}
            name="unitCost"
            label={t('service.cost')}
            hint={t('service.costHint')}
            currency={currency}
          />
        </AfterFirstFrame>
      </ScreenScroll>
    </Screen>
  );
}
