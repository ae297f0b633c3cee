import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { StatTiles } from '@/components/ui/StatTiles';
import { Wrap } from '@/components/ui/Wrap';
import { PLACE_LABELS } from '@/constants/planWording';
import { volumeKg, type SessionLog } from '@/core/model/session';
import type { Units } from '@/core/model/vocabulary';
import { fullDayText, timeText } from '@/utils/dateText';
import { durationText, volumeNumber } from '@/utils/format';

import { outcomeOf } from './outcome';

interface SessionFactsProps {
  readonly log: SessionLog;
  readonly units: Units;
}

export function SessionFacts({ log: { session, sets }, units }: SessionFactsProps): ReactElement {
  const { startedAt, endedAt } = session;
  const done = sets.filter((set) => set.done);
  return (
    <>
      <AppText as="button">{`${fullDayText(startedAt)}, ${timeText(startedAt)}`}</AppText>
      <Wrap>
        <Chip {...outcomeOf(session.rating)} />
        <Chip label={session.focus} />
        <Chip label={PLACE_LABELS[session.place]} />
        {session.lighter && <Chip label="Lighter day" />}
      </Wrap>
      <StatTiles
        tiles={[
          { value: durationText((endedAt ?? startedAt) - startedAt), label: 'Duration' },
          { value: volumeNumber(volumeKg(done), units), label: `Volume (${units})` },
          { value: String(done.length), label: 'Sets' },
        ]}
      />
    </>
  );
}
