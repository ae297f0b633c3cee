import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { BackToHome } from '@/components/shell/BackToHome';
import { Highlights } from '@/components/summary/Highlights';
import { NextTime } from '@/components/summary/NextTime';
import { ReopenButton } from '@/components/summary/ReopenButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { SaveFailure } from '@/components/ui/SaveFailure';
import { Screen } from '@/components/ui/Screen';
import { StatTiles } from '@/components/ui/StatTiles';
import { RATING_LOOK } from '@/constants/ratings';
import { shouldOfferRack } from '@/core/adapt/mismatch';
import type { Change, Route } from '@/core/model/change';
import { sessionName, volumeKg } from '@/core/model/session';
import { doneSetsOf, performedSession } from '@/core/session/slots';
import type { Recap } from '@/services/session/overview';
import { useReopen } from '@/hooks/reopen';
import { useRecap, useTakeOffer } from '@/hooks/sessionQueries';
import { useChangePreferences } from '@/hooks/settings';
import { useTraining } from '@/hooks/training';
import { durationText, volumeNumber } from '@/utils/format';

function RecapView({ log, milestonesKg, revocable }: Recap): ReactElement {
  const training = useTraining();
  const { units } = training.preferences;
  const { session } = log;
  const sets = doneSetsOf(log);
  const offer = useTakeOffer();
  const reopen = useReopen(session.id);

  const [rackPlace] = useState(() => shouldOfferRack(training, performedSession(log)));
  const { mutate: changePreferences } = useChangePreferences();
  useEffect(
    () => void (rackPlace && changePreferences({ rackOffered: true })),
    [rackPlace, changePreferences],
  );

  function take({ sessionExerciseId }: Change, route: Route): void {
    offer.mutate({ sessionId: session.id, sessionExerciseId, route });
  }

  return (
    <>
      <Banner
        icon="check"
        tone="inverse"
        title={`${sessionName(session.templateIndex)} done`}
        text={[session.focus, session.rating && RATING_LOOK[session.rating].label]
          .filter(Boolean)
          .join(' · ')}
      />
      <StatTiles
        tiles={[
          { icon: 'bar-chart-2', value: volumeNumber(volumeKg(sets), units), label: `Volume (${units})` },
          { icon: 'layers', value: String(sets.length), label: 'Sets done' },
          {
            icon: 'clock',
            value: durationText((session.endedAt ?? session.startedAt) - session.startedAt),
            label: 'Time',
          },
        ]}
      />
      <Highlights training={training} changes={session.changes} milestonesKg={milestonesKg} />
      <SaveFailure error={offer.error} />
      <NextTime training={training} changes={session.changes} onTake={revocable ? take : undefined} />
      {rackPlace && !training.preferences.racks[rackPlace] && (
        <Notice
          icon="sliders"
          title="Only weights you have"
          text="You lifted another weight than the one suggested. List yours, and only those are suggested."
        >
          <Button
            small
            kind="quiet"
            label="List my weights"
            onPress={() => router.push({ pathname: '/my-weights', params: { place: rackPlace } })}
          />
        </Notice>
      )}
      <ReopenButton {...reopen} />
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
      <Loaded query={recap}>{(data) => (data ? <RecapView {...data} /> : <BackToHome />)}</Loaded>
    </Screen>
  );
}
