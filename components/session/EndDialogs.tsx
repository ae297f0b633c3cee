import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { dayText, timeText } from '@/utils/dateText';
import { counted } from '@/utils/format';

interface StopDialogProps {
  readonly setsDone: number;
  readonly onStop: () => void;
  readonly onClose: () => void;
}

export function StopDialog({ setsDone, onStop, onClose }: StopDialogProps): ReactElement {
  const empty = setsDone === 0;
  const kept = empty
    ? 'Nothing is ticked, so nothing is saved.'
    : `History keeps your ${counted(setsDone, 'set')}.`;
  return (
    <Dialog
      icon="square"
      tone="notice"
      title={empty ? 'Discard this session?' : 'Stop without rating?'}
      text={`${kept} The plan stays as it is, and this session is still next.`}
      onClose={onClose}
    >
      <ButtonRow>
        <Button small kind="quiet" label="Keep going" onPress={onClose} />
        <Button small kind="danger" label={empty ? 'Discard' : 'Stop'} onPress={onStop} />
      </ButtonRow>
    </Dialog>
  );
}

interface LeftOpenDialogProps {
  readonly startedAt: number;
  readonly setsDone: number;
  readonly onContinue: () => void;
  readonly onFinish: () => void;
  readonly onStop: () => void;
}

export function LeftOpenDialog({
  startedAt,
  setsDone,
  onContinue,
  onFinish,
  onStop,
}: LeftOpenDialogProps): ReactElement {
  return (
    <Dialog
      icon="moon"
      title="This session is still open"
      text={`It began on ${dayText(startedAt)} at ${timeText(startedAt)}, and has ${counted(setsDone, 'set')} saved.`}
      onClose={onContinue}
    >
      <Button small label="Continue" onPress={onContinue} />
      {setsDone > 0 && <Button small kind="quiet" label="Finish and rate" onPress={onFinish} />}
      <Button small kind="quiet" label={setsDone > 0 ? 'Stop without rating' : 'Discard'} onPress={onStop} />
    </Dialog>
  );
}
