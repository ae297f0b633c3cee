import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { SaveFailure } from '@/components/ui/SaveFailure';
import { MAX_TEMPLATE_NAME_LENGTH } from '@/core/model/plan';
import { renaming } from '@/core/plan/arrange';
import { useTrainingEdit } from '@/hooks/training';

import { FormSheet } from './FormSheet';

interface RenameSheetProps {
  readonly templateIndex: number;
  readonly name: string;
  readonly onClose: () => void;
}

export function RenameSheet({ templateIndex, name, onClose }: RenameSheetProps): ReactElement {
  const edit = useTrainingEdit();
  const [typed, setTyped] = useState(name);
  const save = (): void =>
    edit.mutate((state) => renaming(state, templateIndex, typed), { onSuccess: onClose });
  return (
    <FormSheet title="Rename" isChanged={typed !== name} onClose={onClose}>
      <Field
        label="Session name"
        placeholder="Blank for the usual name"
        autoFocus
        selectTextOnFocus
        maxLength={MAX_TEMPLATE_NAME_LENGTH}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
      <SaveFailure error={edit.error} />
      <Button label="Save" busy={edit.isPending} onPress={save} />
    </FormSheet>
  );
}
