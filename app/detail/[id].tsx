import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useExerciseSheet } from '@/components/exercise/useExerciseSheet';
import { DeleteDialog } from '@/components/history/DeleteDialog';
import { LiftBreakdown } from '@/components/history/LiftBreakdown';
import { NotInHistory } from '@/components/history/NotInHistory';
import { SessionFacts } from '@/components/history/SessionFacts';
import { LockCard } from '@/components/premium/LockCard';
import { ReopenButton } from '@/components/summary/ReopenButton';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TopBar } from '@/components/ui/TopBar';
import { loggedLifts } from '@/core/stats/lifts';
import { useEndedSession } from '@/hooks/history';
import { useDeleteSession } from '@/hooks/past';
import { usePremium } from '@/hooks/premium';
import { useReopen } from '@/hooks/reopen';
import { useToday } from '@/hooks/today';
import { useTraining } from '@/hooks/training';
import { goBack } from '@/utils/goBack';

export default function SessionDetail(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { catalogue, preferences } = useTraining();
  const { units } = preferences;
  const today = useToday();
  const ended = useEndedSession(id);
  const premium = usePremium().data;
  const reopen = useReopen(id);
  const deletion = useDeleteSession();
  const [asking, setAsking] = useState(false);
  const { show, sheet } = useExerciseSheet();
  const edit = ended.data && (
    <Button
      small
      kind="tinted"
      icon="edit-3"
      label="Edit session"
      onPress={() => router.navigate({ pathname: '/mend/[id]', params: { id } })}
    />
  );
  const title = ended.data?.log.session.name ?? 'Session';

  return (
    <Screen header={<TopBar title={title} onBack={goBack} />} footer={edit}>
      <Loaded query={ended}>
        {(data) =>
          data ? (
            <>
              <SessionFacts log={data.log} units={units} today={today} />
              <Section title="Exercises">
                {loggedLifts(data.log).map(({ exerciseId, sets }) => (
                  <LiftBreakdown
                    key={exerciseId}
                    exercise={catalogue.get(exerciseId)}
                    sets={sets}
                    units={units}
                    everySet={premium?.unlocked ?? false}
                    onShow={show}
                  />
                ))}
              </Section>
              {premium && !premium.unlocked && (
                <LockCard feature="sets" status={premium} onOpen={() => router.navigate('/paywall')} />
              )}
              {data.revocable && <ReopenButton {...reopen} />}
              <Button
                small
                kind="danger"
                icon="trash-2"
                label="Delete session"
                onPress={() => setAsking(true)}
              />
              {asking && (
                <DeleteDialog
                  busy={deletion.isPending || deletion.isSuccess}
                  error={deletion.error}
                  onDelete={() => deletion.mutate(id, { onSuccess: () => router.dismissTo('/history') })}
                  onClose={() => setAsking(false)}
                />
              )}
            </>
          ) : (
            <NotInHistory />
          )
        }
      </Loaded>
      {sheet}
    </Screen>
  );
}
