import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { lastSeenAt } from '@/core/session/lifecycle';
import type { OpenSession } from '@/core/session/openSession';
import { carryOn, pauseSession } from '@/core/session/pause';
import { doneSetsOf } from '@/core/session/slots';
import { useSessionActions } from '@/hooks/session';
import { useSessionFlow } from '@/hooks/sessionFlow';
import { useTraining } from '@/hooks/training';
import { dayText, timeText } from '@/utils/dateText';
import { counted } from '@/utils/format';

import type { OverlayProps } from './SessionOverlays';

export function StopDialog({ open, onChange }: OverlayProps): ReactElement {
  const { catalogue } = useTraining();
  const { stop } = useSessionFlow();
  const close = (): void => onChange(undefined);
  const setsDone = doneSetsOf(open).length;
  const empty = setsDone === 0;
  const lines = [
    empty
      ? 'Nothing is ticked, so it will not be in History.'
      : `History keeps your ${counted(setsDone, 'set')}.`,
    'This session is still next.',
    ...(open.resume.kept ?? []).map(
      ({ fromId, toId }) =>
        `${catalogue.get(toId).name} stays in your plan in place of ${catalogue.get(fromId).name}.`,
    ),
  ];
  return (
    <Dialog
      icon="square"
      tone="notice"
      title={empty ? 'Discard this session?' : 'Stop without rating?'}
      text={lines.join(' ')}
      onClose={close}
    >
      <ButtonRow>
        <Button small kind="quiet" label="Keep going" onPress={close} />
        <Button
          small
          kind="danger"
          label={empty ? 'Discard' : 'Stop'}
          onPress={() => void stop(open.session.id).then(close)}
        />
      </ButtonRow>
    </Dialog>
  );
}

/** Someone who left a session open is taken to have been called away when they were last seen. */
function afterAbsence(open: OpenSession, now: number): OpenSession {
  return carryOn(pauseSession(open, lastSeenAt(open)), now);
}

export function LeftOpenDialog({ open }: OverlayProps): ReactElement {
  const { edit } = useSessionActions();
  const { finish, stop } = useSessionFlow();
  const { id, startedAt } = open.session;
  const setsDone = doneSetsOf(open).length;
  const goOn = (): Promise<boolean> => edit((held, { now }) => afterAbsence(held, now));
  return (
    <Dialog
      icon="moon"
      title="This session is still open"
      text={`It began on ${dayText(startedAt)} at ${timeText(startedAt)}, and has ${counted(setsDone, 'set')} saved.`}
      onClose={goOn}
    >
      <Button small label="Continue" onPress={goOn} />
      {setsDone > 0 && (
        <Button
          small
          kind="quiet"
          label="Finish and rate"
          onPress={() => void goOn().then((saved) => saved && finish())}
        />
      )}
      <Button
        small
        kind="quiet"
        label={setsDone > 0 ? 'Stop without rating' : 'Discard'}
        onPress={() => void stop(id)}
      />
    </Dialog>
  );
}
