import { StyleSheet } from 'react-native';
import { FillingLine } from './ProgressBar';
import { Row } from './Stack';

export function Segments({ label, filled, count }: { label: string; filled: number; count: number }) {
  return (
    <Row
      gap={6}
      role="progressbar"
      aria-label={label}
      aria-valuenow={filled}
      aria-valuemin={0}
      aria-valuemax={count}
    >
      {Array.from({ length: count }, (_, index) => (
        <FillingLine key={index} fraction={index < filled ? 1 : 0} style={styles.segment} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ segment: { flexGrow: 1, width: 16 } });
