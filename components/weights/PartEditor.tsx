import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Counter } from '@/components/plan/Counter';
import { AppText } from '@/components/ui/AppText';
import { Field } from '@/components/ui/Field';
import { RoundButton } from '@/components/ui/RoundButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { TogglePill } from '@/components/ui/TogglePill';
import { Wrap } from '@/components/ui/Wrap';
import {
  addTyped,
  addWeights,
  isSingle,
  removeWeight,
  weightsIn,
  withTyped,
  type RackDraft,
  type RackPart,
} from '@/core/plan/rackDraft';
import { counted } from '@/utils/format';

import { RACK_PARTS } from './parts';

interface PartEditorProps {
  readonly part: RackPart;
  readonly draft: RackDraft;
  readonly onChange: (draft: RackDraft) => void;
}

export function PartEditor({ part, draft, onChange }: PartEditorProps): ReactElement {
  const { title, note, fieldLabel, usual } = RACK_PARTS[part];
  const { units } = draft.rack;
  const listed = weightsIn(draft.rack, part);
  const sizes = [...new Set([...usual[units], ...listed, ...(draft.removed?.[part] ?? [])])]
    .sort((a, b) => a - b)
    .map((size) => ({
      label: `${size} ${units}`,
      count: listed.filter((weight) => weight === size).length,
      add: () => onChange(addWeights(draft, part, [size])),
      remove: () => onChange(removeWeight(draft, part, size)),
    }));
  const submit = (): void => onChange(addTyped(draft, part));

  return (
    <Section title={title}>
      <AppText as="caption" tone="muted">
        {note}
      </AppText>
      {part === 'plates' ? (
        <RowGroup>
          {sizes.map(({ label, count, add, remove }) => (
            <Counter
              key={label}
              label={label}
              value={count > 0 ? counted(count, 'pair') : 'None'}
              isSet={count > 0}
              lessName={`Remove a pair of ${label}`}
              moreName={`Add a pair of ${label}`}
              onLess={count > 0 ? remove : undefined}
              onMore={add}
            />
          ))}
        </RowGroup>
      ) : (
        <Wrap role="group" aria-label={title}>
          {sizes.map(({ label, count, add, remove }) => (
            <TogglePill
              key={label}
              label={label}
              checked={count > 0}
              onPress={count > 0 ? remove : add}
              style={styles.size}
            />
          ))}
        </Wrap>
      )}
      <Field
        label={`${fieldLabel} (${units})`}
        placeholder={isSingle(part) ? undefined : 'One, or a list'}
        // A list needs spaces, which a decimal pad lacks.
        keyboardType={isSingle(part) ? 'decimal-pad' : 'numbers-and-punctuation'}
        autoCorrect={false}
        value={draft.typed[part]?.text ?? ''}
        error={draft.typed[part]?.error}
        onChangeText={(text) => onChange(withTyped(draft, part, text))}
        onSubmitEditing={submit}
        trailing={<RoundButton icon="plus" name={`Add ${fieldLabel.toLowerCase()}`} onPress={submit} />}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  size: { minWidth: '23%', paddingHorizontal: 8 },
});
