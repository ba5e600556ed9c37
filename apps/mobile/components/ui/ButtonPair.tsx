import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './Stack';

/** Sets pill buttons side by side, each as wide as its label earns. */
export function ButtonPair({ children }: PropsWithChildren) {
  return (
    <Row gap={10}>
      {Children.map(children, (button) => button && <View style={styles.share}>{button}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({ share: { flexGrow: 1, flexShrink: 1, minWidth: 138 } });
