import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ChangeNote } from '@/components/home/ChangeNote';
import { HeroCard } from '@/components/home/HeroCard';
import { PlannedLifts } from '@/components/home/PlannedLifts';
import { TodayChoices } from '@/components/home/TodayChoices';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SaveFailure } from '@/components/ui/SaveFailure';
import { StatTiles } from '@/components/ui/StatTiles';
import type { UsualPlace } from '@/core/model/vocabulary';
import { lighterNote, shortNote } from '@/core/session/dayNotes';
import { WELCOME_BACK_DAYS } from '@/core/session/gap';
import { planSession, type SessionOptions } from '@/core/session/planned';
import { useCurrentPlace } from '@/hooks/plan';
import { useSessionState } from '@/hooks/session';
import { useSessionFlow } from '@/hooks/sessionFlow';
import { useRememberPlace } from '@/hooks/sessionQueries';
import { useTraining, useTrainingEdit } from '@/hooks/training';
import { useCramped } from '@/utils/cramped';

import { ElsewhereChoice } from './ElsewhereChoice';
import { FillOffer } from './FillOffer';
import { PlaceSwitch } from './PlaceSwitch';
import { useTodayChoices } from './useTodayChoices';
import { WelcomeNote } from './WelcomeNote';

interface NextSessionProps {
  readonly lastStartedAt: number | null;
  readonly daysSinceLast: number;
  readonly onStarted: () => void;
}

/** Home's card and list. Whatever can appear in the card comes after Start, which so stays in view. */
export function NextSession({ lastStartedAt, daysSinceLast, onStarted }: NextSessionProps): ReactElement {
  const training = useTraining();
  const { start } = useSessionFlow();
  const saveError = useSessionState((state) => state.saveError);
  const cramped = useCramped();
  const edit = useTrainingEdit();
  const rememberPlace = useRememberPlace();
  // The switch answers at once. If it waited for the disk, a quick Start would begin at the other place.
  const [picked, setPicked] = useState<UsualPlace>();
  const place = useCurrentPlace(picked);
  const [today, choose] = useTodayChoices();

  const { minutes, lighter, isElsewhere = false } = today;
  const options: SessionOptions = {
    place: isElsewhere ? 'elsewhere' : place,
    basedOn: place,
    minutes,
    lighter,
  };
  const planned = planSession(training, options);
  const whole = minutes ? planSession(training, { ...options, minutes: undefined }) : planned;
  const notes = [
    minutes && shortNote(whole.exercises, planned.exercises),
    lighter &&
      lighterNote(
        planSession(training, { ...options, minutes: undefined, lighter: false }).exercises,
        planned.exercises,
      ),
  ].filter(Boolean);
  // With large text these follow Start, which they would push off the screen.
  const details = (
    <>
      <StatTiles
        inset
        tiles={[
          { value: String(planned.exercises.length), label: 'Exercises' },
          { value: String(planned.exercises.reduce((sum, lift) => sum + lift.sets, 0)), label: 'Sets' },
          { value: String(planned.estimatedMinutes), label: 'Minutes' },
        ]}
      />
      <TodayChoices today={today} usualMinutes={whole.estimatedMinutes} onChange={choose} />
    </>
  );

  return (
    <>
      <HeroCard
        label="Next session"
        name={planned.name}
        focus={isElsewhere ? `${planned.focus} · somewhere else` : planned.focus}
      >
        {!isElsewhere && (
          <PlaceSwitch
            location={training.profile.location}
            place={place}
            onChange={(to) => {
              setPicked(to);
              rememberPlace.mutate(to);
            }}
          />
        )}
        {!cramped && details}
        <SaveFailure error={saveError ?? rememberPlace.error} />
        <Button
          kind="white"
          icon="play"
          label="Start"
          saves
          onPress={() => start(options).then((saved) => saved && onStarted())}
        />
        {cramped && details}
        {notes.length > 0 && (
          <AppText as="caption" tone="muted" aria-live="polite">
            {notes.join(' ')}
          </AppText>
        )}
        {lastStartedAt !== null && daysSinceLast > WELCOME_BACK_DAYS && (
          <WelcomeNote
            lastStartedAt={lastStartedAt}
            daysSinceLast={daysSinceLast}
            onLighter={lighter ? undefined : () => choose({ lighter: true })}
          />
        )}
        <ChangeNote training={training} planned={planned} />
        <ElsewhereChoice isOn={isElsewhere} onChange={(on) => choose({ isElsewhere: on })} />
      </HeroCard>
      <PlannedLifts training={training} planned={planned} edit={edit} />
      {!isElsewhere && !minutes && <FillOffer place={place} estimatedMinutes={planned.estimatedMinutes} />}
      {!isElsewhere && (
        <Button
          small
          kind="quiet"
          icon="edit-3"
          label="Edit this session"
          onPress={() =>
            router.push({ pathname: '/edit-session', params: { place, template: planned.templateKey } })
          }
        />
      )}
      <Button
        small
        kind="quiet"
        icon="refresh-cw"
        label="Whole rotation"
        onPress={() => router.push('/rotation')}
      />
    </>
  );
}
