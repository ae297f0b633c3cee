import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { StatTiles } from '@/components/ui/StatTiles';
import { Wrap } from '@/components/ui/Wrap';
import { PLACE_LABELS } from '@/constants/planWording';
import type { SessionLog } from '@/core/model/session';
import type { Units } from '@/core/model/vocabulary';
import { durationSec } from '@/core/session/length';
import { doneSetsOf, placeDone } from '@/core/session/slots';
import { workOf } from '@/core/stats/totals';
import { dayEnd } from '@/core/stats/week';
import { fullDayText, timeText } from '@/utils/dateText';
import { durationText, volumeNumber } from '@/utils/format';

import { BodyweightRow } from './BodyweightRow';
import { outcomeOf } from './outcome';
import { countTile } from './TotalsTiles';

interface SessionFactsProps {
  readonly log: SessionLog;
  readonly units: Units;
  readonly today: number;
}

export function SessionFacts({ log, units, today }: SessionFactsProps): ReactElement {
  const { session } = log;
  const work = workOf(doneSetsOf(log));
  const lengthSec = durationSec(log);
  return (
    <>
      <AppText as="button">{`${fullDayText(session.startedAt)}, ${timeText(session.startedAt)}`}</AppText>
      {session.startedAt >= dayEnd(today) && (
        <Notice
          tone="notice"
          icon="clock"
          text="This date is in the future, so weeks and charts leave the session out. Edit the session to correct it."
        />
      )}
      <Wrap>
        <Chip {...outcomeOf(session)} />
        {session.focus !== '' && <Chip label={session.focus} />}
        <Chip label={PLACE_LABELS[placeDone(log)]} />
        {session.lighter && <Chip label="Lighter day" />}
      </Wrap>
      <StatTiles
        tiles={[
          ...(lengthSec === null ? [] : [{ value: durationText(lengthSec * 1000), label: 'Duration' }]),
          { value: volumeNumber(work.volumeKg, units), label: `Volume (${units})` },
          countTile(work.sets, 'Set'),
        ]}
      />
      <BodyweightRow work={work} />
    </>
  );
}
