import { httpsCallable, type Functions } from 'firebase/functions';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import type { AppDependencies } from '@application/ports/app-dependencies';
import { LIGHT_PALETTE } from '@presentation/base/theme/palette';
import { App } from '@presentation/bootstrap/app';

interface DevAppProps {
  dependencies: AppDependencies;
  functions: Functions;
}

export function DevApp({ dependencies, functions }: DevAppProps): ReactElement {
  const [usesFakeModels, setUsesFakeModels] = useState(false);

  useEffect(() => {
    const getDevStatus = httpsCallable<undefined, { usesFakeModels: boolean }>(functions, 'getDevStatus');
    getDevStatus().then(({ data }) => setUsesFakeModels(data.usesFakeModels), console.warn);
  }, [functions]);

  return (
    <View style={styles.root}>
      <App dependencies={dependencies} />
      {usesFakeModels && (
        <Text allowFontScaling={false} style={styles.notice}>
          Development: stand-in models
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  notice: {
    position: 'absolute',
    top: initialWindowMetrics?.insets.top ?? 0,
    alignSelf: 'center',
    paddingHorizontal: 8,
    paddingVertical: 1,
    borderBottomLeftRadius: 6,
    borderBottomRightRadius: 6,
    backgroundColor: LIGHT_PALETTE.textMuted,
    color: LIGHT_PALETTE.surface,
    fontSize: 10,
    pointerEvents: 'none',
  },
});
