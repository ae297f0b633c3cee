import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement } from 'react';

import { BackToHome } from '@/components/shell/BackToHome';
import { Highlights } from '@/components/summary/Highlights';
import { NextTime } from '@/components/summary/NextTime';
import { RackOffer } from '@/components/summary/RackOffer';
import { ReopenButton } from '@/components/summary/ReopenButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { SaveFailure } from '@/components/ui/SaveFailure';
import { Screen } from '@/components/ui/Screen';
import { StatTiles } from '@/components/ui/StatTiles';
import { RATING_LOOK } from '@/constants/ratings';
import type { Option, Outing } from '@/core/model/outing';
import { volumeKg } from '@/core/model/session';
import { durationSec } from '@/core/session/length';
import { doneSetsOf } from '@/core/session/slots';
import { outingsOf } from '@/core/session/outings';
import type { Recap } from '@/services/session/overview';
import { useReopen } from '@/hooks/reopen';
import { useRecap, useTakeOffer } from '@/hooks/sessionQueries';
import { useChangePreferences } from '@/hooks/training';
import { durationText, volumeNumber } from '@/utils/format';

interface RecapViewProps {
  readonly recap: Recap;
}

function RecapView({ recap }: RecapViewProps): ReactElement {
  const { log, training, revocable } = recap;
  const { units } = training.preferences;
  const { session } = log;
  const sets = doneSetsOf(log);
  const outings = outingsOf(log);
  const offer = useTakeOffer();
  const reopen = useReopen(session.id);
  const preferences = useChangePreferences();

  function take({ id }: Outing, option: Option): void {
    offer.mutate({ sessionId: session.id, sessionExerciseId: id, option });
  }

  return (
    <>
      <Banner
        icon="check"
        tone="inverse"
        title={`${session.name} done`}
        text={[session.focus, session.rating && RATING_LOOK[session.rating].label]
          .filter(Boolean)
          .join(' · ')}
      />
      <StatTiles
        tiles={[
          { icon: 'bar-chart-2', value: volumeNumber(volumeKg(sets), units), label: `Volume (${units})` },
          { icon: 'layers', value: String(sets.length), label: sets.length === 1 ? 'Set done' : 'Sets done' },
          {
            icon: 'clock',
            value: durationText((durationSec(log) ?? 0) * 1000),
            label: 'Duration',
          },
        ]}
      />
      <Highlights recap={recap} />
      <SaveFailure error={offer.error ?? preferences.error} />
      <NextTime training={training} outings={outings} onTake={revocable ? take : undefined} />
      <RackOffer
        training={training}
        outings={outings}
        onList={(place) => router.push({ pathname: '/my-weights', params: { place } })}
        onDecline={() => preferences.mutate({ rackOfferDeclined: true })}
      />
      {revocable && <ReopenButton {...reopen} />}
    </>
  );
}

export default function SummaryScreen(): ReactElement {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const recap = useRecap(id);
  return (
    <Screen
      backdrop="surface"
      footer={<Button label="Done" icon="home" onPress={() => router.dismissTo('/')} />}
    >
      <Loaded query={recap}>{(data) => (data ? <RecapView recap={data} /> : <BackToHome />)}</Loaded>
    </Screen>
  );
}
