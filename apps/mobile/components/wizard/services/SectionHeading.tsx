import { formatShortMoney, LIMITS } from '@sales-proposal/core';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH } from '@/constants/theme';
import { soleGroupOf } from '@/lib/proposals/line-sections';
import { useWizard, useWizardState } from '@/stores/wizard';
import { editSection } from './SectionSheet';
import { sectionNamed } from './selectors';

interface Props {
  name: string | null;
  title: string;
  unticked: number;
  onAddAll: () => void;
}

export function SectionHeading({ name, title, unticked, onAddAll }: Props) {
  const wizard = useWizard();
  const figures = useWizardState((state) => {
    const section = sectionNamed(state, name);
    if (!section) return null;
    const subtotal = formatShortMoney(section.subtotal, state.offer.currency);
    return soleGroupOf(section) ? `${t('sections.picksOne')} · ${subtotal}` : subtotal;
  });
  const action = t(figures ? 'sections.editAll' : 'sections.addAll');
  return (
    <Row gap={10} style={styles.heading}>
      <Text grow variant="label" role="heading" aria-level={2}>
        {figures ? `${title} · ${figures}` : title}
      </Text>
      {(figures || (unticked > 1 && unticked <= LIMITS.lines)) && (
        <Touchable
          aria-label={`${action}: ${title}`}
          haptic="select"
          style={styles.action}
          onPress={figures ? () => editSection(wizard, name, { count: unticked, add: onAddAll }) : onAddAll}
        >
          <Text variant="label" tone="text">
            {action}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH, paddingLeft: 2 },
  action: { minHeight: TOUCH, justifyContent: 'center', paddingLeft: 8, paddingRight: 2 },
});
