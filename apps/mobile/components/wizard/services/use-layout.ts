import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { holdsLines, layOut } from '@/lib/proposals/line-layout';
import { useServices } from '@/stores/catalogue';
import { useWizardState } from '@/stores/wizard';
import { linesShown, placesOf } from './selectors';

/**
 * The list's slots, and the lines as they stand. A quantity or a price changes neither, and ticking changes no slot,
 * so the list never reshuffles under the thumb.
 */
export function useLayout() {
  const all = useServices();
  const services = useMemo(() => all.filter(({ archived }) => !archived), [all]);

  const ids = useWizardState(useShallow((state) => linesShown(state).map(({ id }) => id)));
  const serviceIds = useWizardState(
    useShallow((state) => linesShown(state).map(({ serviceId }) => serviceId)),
  );
  const sections = useWizardState(useShallow((state) => placesOf(state).map(({ section }) => section)));
  const lines = useMemo(
    () =>
      ids.map((id, index) => ({
        id,
        serviceId: serviceIds[index] ?? null,
        section: sections[index] ?? null,
      })),
    [ids, serviceIds, sections],
  );

  const fresh = () => ({ services, slots: layOut(lines, services) });
  const [kept, keep] = useState(fresh);
  const layout = kept.services === services && holdsLines(kept.slots, lines) ? kept : fresh();
  if (layout !== kept) keep(layout);
  return { ...layout, lines };
}
