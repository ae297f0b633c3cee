import type { ReactElement } from 'react';

import { PausedChoices } from '@/components/session/PausedChoices';
import { Button } from '@/components/ui/Button';
import { StatTiles } from '@/components/ui/StatTiles';
import type { OpenSession } from '@/core/session/openSession';
import { tallyOf } from '@/core/session/pause';
import { setsLeft, slotsOf } from '@/core/session/slots';
import { useCramped } from '@/utils/cramped';
import { dayText, timeText } from '@/utils/dateText';

import { HeroCard } from './HeroCard';

interface ResumeCardProps {
  readonly open: OpenSession;
  readonly onResume: () => void;
}

export function ResumeCard({ open, onResume }: ResumeCardProps): ReactElement {
  const { session, resume } = open;
  const { done } = tallyOf(open);
  const paused = resume.pausedAt !== undefined && resume.finishedAt === null;
  const cramped = useCramped();
  const figures = (
    <StatTiles
      inset
      tiles={[
        { value: String(done), label: done === 1 ? 'Set done' : 'Sets done' },
        { value: String(setsLeft(slotsOf(open))), label: 'To go' },
        { value: timeText(session.startedAt), label: paused ? dayText(session.startedAt) : 'Started' },
      ]}
    />
  );
  return (
    <HeroCard
      label={paused ? 'Paused' : resume.finishedAt === null ? 'In progress' : 'Ready to rate'}
      name={session.name}
      focus={session.focus}
    >
      {!cramped && figures}
      {paused ? (
        <PausedChoices open={open} onShowSession={onResume} />
      ) : (
        <Button kind="white" icon="play" label="Resume" onPress={onResume} />
      )}
      {cramped && figures}
    </HeroCard>
  );
}
