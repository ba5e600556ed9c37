import type { Service } from '@sales-proposal/core';
import { t } from 'i18next';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { CardSlice } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TOUCH } from '@/constants/theme';

/** Whether a service opens or closes its section, in a list that goes section by section. */
export function endsOfSection(services: Service[], index: number) {
  const category = services[index]?.category;
  return {
    isFirst: services[index - 1]?.category !== category,
    isLast: services[index + 1]?.category !== category,
  };
}

interface Props {
  services: Service[];
  index: number;
  onMenu?: (category: string | null) => unknown;
}

/** A row of its section's card. The first brings the heading, unless nothing in the list has a category. */
export function SectionedRow({ services, index, onMenu, children }: PropsWithChildren<Props>) {
  const { isFirst, isLast } = endsOfSection(services, index);
  const category = services[index]?.category ?? null;
  const hasHeading = isFirst && (category !== null || index > 0);
  const name = hasHeading && (category ?? t('categories.none'));
  return (
    <>
      {name && (
        <Row spread style={[styles.heading, index > 0 && styles.later]}>
          <Text variant="label" role="heading" aria-level={2}>
            {name}
          </Text>
          {onMenu && (
            <IconButton
              kind="bare"
              icon="more-horizontal"
              label={t('categories.actions', { name })}
              onPress={() => onMenu(category)}
            />
          )}
        </Row>
      )}
      <CardSlice first={isFirst} last={isLast}>
        {children}
      </CardSlice>
    </>
  );
}

const styles = StyleSheet.create({ heading: { minHeight: TOUCH, paddingLeft: 4 }, later: { marginTop: 8 } });
