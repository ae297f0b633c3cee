import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import type { UnknownName } from '@/core/import/preview';
import { findExercises } from '@/core/library/search';
import type { Exercise } from '@/core/model/exercise';

const SHOWN = 20;

interface MatchSheetProps {
  readonly name: UnknownName;
  readonly exercises: readonly Exercise[];
  /** An empty id keeps the name as the user's own exercise. */
  readonly onMatch: (exerciseId: string) => void;
  readonly onClose: () => void;
}

export function MatchSheet({ name: { asOwn }, exercises, onMatch, onClose }: MatchSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const offered = exercises.filter(
    ({ countedIn, pattern }) =>
      countedIn === asOwn.countedIn && (query.trim() !== '' || pattern === asOwn.pattern),
  );
  const found = findExercises(offered, query).slice(0, SHOWN);
  return (
    <Sheet title={`Match ${asOwn.name}`} onClose={onClose}>
      <Field
        label="Search exercises"
        icon="search"
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      <Button small kind="quiet" label="Keep as my own exercise" onPress={() => onMatch('')} />
      {found.length === 0 ? (
        <AppText tone="muted">Nothing fits. Try fewer words, or keep it as your own.</AppText>
      ) : (
        <RowGroup>
          {found.map(({ id, name }) => (
            <Row key={id} label={name} onPress={() => onMatch(id)} />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
