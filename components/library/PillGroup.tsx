import type { ReactElement } from 'react';

import { TogglePill } from '@/components/ui/TogglePill';
import { Wrap } from '@/components/ui/Wrap';

interface PillGroupProps<Value extends string> {
  readonly name: string;
  readonly labels: Readonly<Record<Value, string>>;
  readonly ticked: readonly (string | undefined)[];
  readonly onPress: (value: Value) => void;
}

export function PillGroup<Value extends string>({
  name,
  labels,
  ticked,
  onPress,
}: PillGroupProps<Value>): ReactElement {
  return (
    <Wrap role="group" aria-label={name}>
      {(Object.keys(labels) as Value[]).map((value) => (
        <TogglePill
          key={value}
          label={labels[value]}
          checked={ticked.includes(value)}
          onPress={() => onPress(value)}
        />
      ))}
    </Wrap>
  );
}
