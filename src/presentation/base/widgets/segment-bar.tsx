import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADII } from '../theme/tokens';
import { createStylesHook } from '../theme/use-theme';

/** Decorative: adjacent text states the same counts. */
export function SegmentBar({ filledCount, totalCount }: { filledCount: number; totalCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar} aria-hidden>
      {Array.from({ length: totalCount }, (_value, index) => (
        <View key={index} style={[styles.segment, index < filledCount && styles.filledSegment]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 5, borderRadius: RADII.pill, backgroundColor: palette.border },
  filledSegment: { backgroundColor: palette.primary },
}));
