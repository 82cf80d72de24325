import { useEffect, useState } from 'react';
import { ScrollView, StatusBar, StyleSheet, Text, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { Primitives } from '../../src/engine/primitives';
import type { Outcome } from '../../test/contract/contract';
import { CONTRACT, runCheck } from '../../test/contract/contract';

/** Runs one check at a time, so that each timing is its own. */
function useOutcomes(native: Primitives): Outcome[] {
  const [outcomes, setOutcomes] = useState<Outcome[]>([]);
  useEffect(() => {
    const next = CONTRACT[outcomes.length];
    if (next) {
      void runCheck(native, next).then(last =>
        setOutcomes([...outcomes, last]),
      );
    }
  }, [native, outcomes]);
  return outcomes;
}

function OutcomeRow({ name, ms, failure }: Outcome) {
  return (
    <View style={styles.row}>
      <Text selectable style={failure ? styles.failed : styles.passed}>
        {failure ? `✗ ${name}\n${failure}` : `✓ ${name}`}
      </Text>
      <Text style={styles.note}>{ms} ms</Text>
    </View>
  );
}

export function PhoneCheck({ native }: { native: Primitives }) {
  const outcomes = useOutcomes(native);
  const failed = outcomes.filter(({ failure }) => failure);
  const passed = outcomes.filter(({ failure }) => !failure);

  return (
    <SafeAreaView style={styles.page}>
      <StatusBar barStyle="dark-content" />
      <ScrollView contentContainerStyle={styles.list}>
        <Text role="heading" style={styles.summary}>
          {passed.length} passed, {failed.length} failed, of {CONTRACT.length}
        </Text>
        <Text style={styles.note}>
          {CONTRACT[outcomes.length]?.name ?? 'Finished'}
        </Text>
        {[...failed, ...passed].map(outcome => (
          <OutcomeRow key={outcome.name} {...outcome} />
        ))}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: 'white' },
  list: { padding: 20, gap: 10 },
  summary: { fontSize: 20, fontWeight: '600', color: 'black' },
  row: { flexDirection: 'row', gap: 12 },
  passed: { flex: 1, color: 'darkgreen' },
  failed: { flex: 1, color: 'firebrick' },
  note: { color: 'dimgray', fontVariant: ['tabular-nums'] },
});
