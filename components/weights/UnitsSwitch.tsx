import type { ReactElement } from 'react';

import { Segments } from '@/components/ui/Segments';
import { UNITS, type Units } from '@/core/model/vocabulary';

const OPTIONS = UNITS.map((value) => ({ value, label: value }));

interface UnitsSwitchProps {
  readonly name: string;
  readonly units: Units;
  readonly onChange: (units: Units) => void;
}

export function UnitsSwitch({ name, units, onChange }: UnitsSwitchProps): ReactElement {
  return <Segments name={name} options={OPTIONS} value={units} onChange={onChange} />;
}
