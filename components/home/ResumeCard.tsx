import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { StatTiles } from '@/components/ui/StatTiles';
import { steady } from '@/components/ui/steady';
import { sessionName } from '@/core/model/session';
import type { OpenSession } from '@/core/session/open';
import { doneSetsOf, setsLeft, stationsOf } from '@/core/session/stations';
import { timeText } from '@/utils/dateText';

import { HeroCard } from './HeroCard';

interface ResumeCardProps {
  readonly open: OpenSession;
  readonly onResume: () => void;
}

export const ResumeCard = steady(function ResumeCard({ open, onResume }: ResumeCardProps): ReactElement {
  const { session, bookmark } = open;
  const done = doneSetsOf(open).length;
  return (
    <HeroCard
      label={bookmark.finishedAt === null ? 'In progress' : 'Ready to rate'}
      name={sessionName(session.templateIndex)}
      focus={session.focus}
    >
      <StatTiles
        inset
        tiles={[
          { value: String(done), label: 'Sets done' },
          { value: String(setsLeft(stationsOf(open))), label: 'To go' },
          { value: timeText(session.startedAt), label: 'Started' },
        ]}
      />
      <Button kind="white" icon="play" label="Resume" onPress={onResume} />
    </HeroCard>
  );
});
