import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { DeleteDialog } from '@/components/history/DeleteDialog';
import { LiftBreakdown } from '@/components/history/LiftBreakdown';
import { SessionFacts } from '@/components/history/SessionFacts';
import { LockCard } from '@/components/premium/LockCard';
import { ReopenButton } from '@/components/summary/ReopenButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TopBar } from '@/components/ui/TopBar';
import { loggedLifts } from '@/core/stats/lifts';
import { useDeleteSession, useEndedSession } from '@/hooks/history';
import { usePremium } from '@/hooks/premium';
import { useReopen } from '@/hooks/reopen';
import { useTraining } from '@/hooks/training';
import { goBack } from '@/utils/goBack';

export default function SessionDetail(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { catalogue, preferences } = useTraining();
  const { units } = preferences;
  const ended = useEndedSession(id);
  const premium = usePremium().data;
  const reopen = useReopen(id);
  const deletion = useDeleteSession();
  const [asking, setAsking] = useState(false);
  const title = ended.data?.session.name ?? 'Session';

  return (
    <Screen header={<TopBar title={title} onBack={goBack} />}>
      <Loaded query={ended}>
        {(log) =>
          log ? (
            <>
              <SessionFacts log={log} units={units} />
              <Section title="Exercises">
                {loggedLifts(log).map(({ exerciseId, sets }) => (
                  <LiftBreakdown
                    key={exerciseId}
                    exercise={catalogue.get(exerciseId)}
                    sets={sets}
                    units={units}
                    everySet={premium?.unlocked ?? false}
                  />
                ))}
              </Section>
              {premium && !premium.unlocked && (
                <LockCard feature="sets" status={premium} onOpen={() => router.navigate('/paywall')} />
              )}
              <ReopenButton {...reopen} />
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
                  onDelete={() => deletion.mutate(id, { onSuccess: goBack })}
                  onClose={() => setAsking(false)}
                />
              )}
            </>
          ) : (
            <>
              <Banner
                icon="list"
                title="This session is not in History"
                text="It was deleted or reopened."
                level={2}
              />
              <Button kind="quiet" label="Go to History" onPress={() => router.dismissTo('/history')} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
