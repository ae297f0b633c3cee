import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { UnitsSwitch } from '@/components/weights/UnitsSwitch';
import { space } from '@/constants/theme';
import type { Units } from '@/core/model/vocabulary';
import { useCramped } from '@/utils/cramped';

interface UnitsRowProps {
  readonly units: Units;
  readonly onChange: (units: Units) => void;
}

export function UnitsRow({ units, onChange }: UnitsRowProps): ReactElement {
  const cramped = useCramped();
  return (
    <View style={!cramped && styles.across}>
      <View style={!cramped && styles.label}>
        <Row icon="bar-chart" label="Units" />
      </View>
      <View style={cramped ? styles.under : styles.beside}>
        <UnitsSwitch name="Units" units={units} onChange={onChange} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  beside: { minWidth: 128, marginVertical: space.sm, marginRight: space.lg },
  under: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
