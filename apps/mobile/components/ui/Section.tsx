import type { PropsWithChildren, ReactNode } from 'react';
import { Column, Row } from './Stack';
import { Text } from './Text';

export function Section({ title, aside, children }: PropsWithChildren<{ title: string; aside?: ReactNode }>) {
  return (
    <Column gap={aside ? 0 : 8}>
      <Row spread>
        <Text variant="label" role="heading" aria-level={2}>
          {title}
        </Text>
        {aside}
      </Row>
      {children}
    </Column>
  );
}
