import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { StatTiles } from '@/components/ui/StatTiles';
import type { OpenSession } from '@/core/session/openSession';
import { doneSetsOf, setsLeft, slotsOf } from '@/core/session/slots';
import { timeText } from '@/utils/dateText';

import { HeroCard } from './HeroCard';

interface ResumeCardProps {
  readonly open: OpenSession;
  readonly onResume: () => void;
}

export function ResumeCard({ open, onResume }: ResumeCardProps): ReactElement {
  const { session, resume } = open;
  const done = doneSetsOf(open).length;
  return (
    <HeroCard
      label={resume.finishedAt === null ? 'In progress' : 'Ready to rate'}
      name={session.name}
      focus={session.focus}
    >
      <StatTiles
        inset
        tiles={[
          { value: String(done), label: 'Sets done' },
          { value: String(setsLeft(slotsOf(open))), label: 'To go' },
          { value: timeText(session.startedAt), label: 'Started' },
        ]}
      />
      <Button kind="white" icon="play" label="Resume" onPress={onResume} />
    </HeroCard>
  );
}
