import { useState, type ReactElement } from 'react';

import { countTile } from '@/components/history/TotalsTiles';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { StatTiles } from '@/components/ui/StatTiles';
import { TopBar } from '@/components/ui/TopBar';
import type { Matches } from '@/core/import/matching';
import type { UnknownName } from '@/core/import/preview';
import { isSettled, type Answers } from '@/core/import/readHistory';
import type { ImportPreview } from '@/services/transfer/preview';
import { dateText } from '@/utils/dateText';
import { counted } from '@/utils/format';

import { FileProblem } from './FileProblem';
import { LongList } from './LongList';
import { MatchSheet } from './MatchSheet';
import { Questions } from './Questions';
import { SavingProgress } from './SavingProgress';

interface PreviewScreenProps {
  readonly preview: ImportPreview;
  readonly isReading: boolean;
  readonly progress?: number;
  readonly error: Error | null;
  readonly onAnswer: (answers: Answers) => void;
  readonly onMatch: (byHand: Matches) => void;
  readonly onSave: () => void;
  readonly onClose: () => void;
}

export function PreviewScreen(props: PreviewScreenProps): ReactElement {
  const { preview, isReading, progress, error, onAnswer, onMatch, onSave, onClose } = props;
  const { history, answers, byHand, adds, dates, heldSets } = preview;
  const [matching, setMatching] = useState<UnknownName>();
  const isSaving = progress !== undefined;
  const unanswered = isSettled(history, answers)
    ? undefined
    : history.unitless && !answers.units
      ? 'Choose the unit first'
      : 'Choose the date order first';

  const action =
    adds.sets === 0 ? (
      <Button label="Done" onPress={onClose} />
    ) : (
      <Button
        label={unanswered ?? 'Import'}
        disabled={unanswered !== undefined}
        busy={isReading}
        onPress={onSave}
      />
    );
  return (
    <Screen
      header={<TopBar title="Check the import" onBack={isSaving ? undefined : onClose} />}
      footer={isSaving ? <SavingProgress name="Importing" share={progress} /> : action}
      scrollKey={error?.message}
    >
      <FileProblem error={error} />
      <StatTiles
        tiles={[
          countTile(adds.sessions, heldSets > 0 ? 'New session' : 'Session'),
          countTile(adds.sets, heldSets > 0 ? 'New set' : 'Set'),
        ]}
      />
      {dates && (
        <AppText tone="muted" center>
          {[...new Set([dateText(dates.first), dateText(dates.last)])].join(' to ')}
        </AppText>
      )}
      {heldSets > 0 && (
        <Notice
          text={`History already has ${counted(heldSets, 'set')} from this file. Only what is new is added.`}
        />
      )}
      {!isSaving && <Questions history={history} answers={answers} onAnswer={onAnswer} />}
      {adds.sets > 0 && adds.unknown.length + history.leftOut.length === 0 && (
        <Notice icon="check" text="Every row was read, and every exercise is in the library." />
      )}
      <LongList
        title="Not in the library"
        items={adds.unknown}
        rowOf={(name) => (
          <Row
            key={name.nameKey}
            label={name.asOwn.name}
            helper={`${counted(name.sets, 'set')} · ${name.matchedByHand ? `counts as ${name.matchedByHand.name}` : 'kept as your own, or tap to match'}`}
            onPress={isSaving ? undefined : () => setMatching(name)}
          />
        )}
      />
      <LongList
        title="Rows left out"
        items={history.leftOut}
        rowOf={({ line, reason }) => <Row key={line} label={`Line ${line}`} helper={reason} />}
      />
      {matching && (
        <MatchSheet
          name={matching}
          exercises={preview.exercises}
          onMatch={(exerciseId) => {
            onMatch({ ...byHand, [matching.nameKey]: exerciseId });
            setMatching(undefined);
          }}
          onClose={() => setMatching(undefined)}
        />
      )}
    </Screen>
  );
}
