import { router, useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';

import { SyncChips } from '@/components/account/SyncChips';
import { ChangeNote } from '@/components/home/ChangeNote';
import { Greeting } from '@/components/home/Greeting';
import { HeroCard } from '@/components/home/HeroCard';
import { PlannedLifts } from '@/components/home/PlannedLifts';
import { ResumeCard } from '@/components/home/ResumeCard';
import { TodayChoices, type Today } from '@/components/home/TodayChoices';
import { PlaceSwitch } from '@/components/plan/PlaceSwitch';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { SaveFailure } from '@/components/ui/SaveFailure';
import { Screen } from '@/components/ui/Screen';
import { StatTiles } from '@/components/ui/StatTiles';
import { planSession } from '@/core/session/planned';
import { daysSince, WELCOME_BACK_DAYS } from '@/core/session/gap';
import type { HomeNews } from '@/services/session/overview';
import { useSessionActions, useSessionState } from '@/hooks/session';
import { useSessionFlow } from '@/hooks/sessionFlow';
import { useHomeNews, useRememberPlace } from '@/hooks/sessionQueries';
import { useToday } from '@/hooks/today';
import { useTraining, useTrainingEdit } from '@/hooks/training';

function showSession(): void {
  router.navigate('/session');
}

function NextSession({
  news,
  returning,
}: {
  readonly news: HomeNews;
  readonly returning: boolean;
}): ReactElement {
  const training = useTraining();
  const { location } = training.profile;
  const { start } = useSessionFlow();
  const saveError = useSessionState((state) => state.saveError);
  const edit = useTrainingEdit();
  const rememberPlace = useRememberPlace();
  const [today, setToday] = useState<Today>({});

  const place = location === 'both' ? (news.lastPlace ?? 'gym') : location;
  const planned = planSession(training, { place, ...today });
  const usual =
    today.minutes === undefined ? planned : planSession(training, { place, lighter: today.lighter });
  const sets = planned.exercises.reduce((sum, lift) => sum + lift.sets, 0);

  return (
    <>
      {returning && (
        <Notice
          icon="sunrise"
          title="Welcome back"
          text="Your plan is where you left it. For a gentle start, pick Lighter today."
        />
      )}
      <HeroCard label="Next session" name={planned.name} focus={planned.focus}>
        <PlaceSwitch location={location} place={place} onChange={rememberPlace.mutate} />
        <StatTiles
          inset
          tiles={[
            { value: String(planned.exercises.length), label: 'Exercises' },
            { value: String(sets), label: 'Sets' },
            { value: String(planned.estimatedMinutes), label: 'Minutes' },
          ]}
        />
        <TodayChoices today={today} usualMinutes={usual.estimatedMinutes} onChange={setToday} />
        <SaveFailure error={saveError ?? rememberPlace.error} />
        <Button
          kind="white"
          icon="play"
          label="Start"
          onPress={() => void start({ place, ...today }).then((saved) => saved && showSession())}
        />
        <ChangeNote training={training} planned={planned} />
      </HeroCard>
      <PlannedLifts training={training} planned={planned} edit={edit} />
      <Button
        small
        kind="quiet"
        icon="refresh-cw"
        label="Whole rotation"
        onPress={() => router.push({ pathname: '/rotation', params: { place } })}
      />
    </>
  );
}

function Resume(): ReactElement | null {
  const open = useSessionState((state) => state.open);
  const interrupted = useSessionState((state) => state.interrupted);
  useFocusEffect(useCallback(() => void (interrupted && showSession()), [interrupted]));
  // Under the session screen it keeps what it last showed, so that a tick has less to draw.
  const [shown, setShown] = useState(open);
  if (useIsFocused() && shown !== open) setShown(open);
  return shown ? <ResumeCard open={shown} onResume={showSession} /> : null;
}

export default function HomeScreen(): ReactElement {
  const news = useHomeNews();
  const { reload } = useSessionActions();
  const underWay = useSessionState(({ open }) => (open === undefined ? undefined : open !== null));
  const loadError = useSessionState((state) => state.loadError);
  const day = useToday();
  const query = {
    data: underWay === undefined ? undefined : news.data,
    error: loadError ?? news.error,
    refetch: () => Promise.all([reload(), news.refetch()]),
  };

  return (
    <Screen backdrop="fade">
      <Loaded query={query}>
        {(data) => {
          const days = data.lastStartedAt === null ? undefined : daysSince(data.lastStartedAt, day);
          return (
            <>
              <Greeting daysSinceLast={days}>
                <SyncChips />
              </Greeting>
              {underWay ? (
                <Resume />
              ) : (
                <NextSession news={data} returning={(days ?? 0) > WELCOME_BACK_DAYS} />
              )}
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
