import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { NotInHistory } from '@/components/history/NotInHistory';
import { PastForm } from '@/components/past/PastForm';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import type { SessionLog } from '@/core/model/session';
import { draftOf, type Draft } from '@/core/past/draft';
import { useEndedSession } from '@/hooks/history';
import { useFormMoment, useMendSession } from '@/hooks/past';
import { useTraining } from '@/hooks/training';
import { goBack } from '@/utils/goBack';

export default function MendSession(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const state = useTraining();
  const moment = useFormMoment();
  const saving = useMendSession(id);
  const ended = useEndedSession(id);
  // The form keeps the session that it opened with, so that a sync never takes away what is being typed.
  const [form, setForm] = useState<{ log: SessionLog; draft: Draft }>();
  if (!form && ended.data) setForm({ log: ended.data.log, draft: draftOf(ended.data.log) });

  if (!form) {
    return (
      <Screen header={<TopBar title="Edit session" onBack={goBack} />}>
        <Loaded query={ended}>{() => <NotInHistory />}</Loaded>
      </Screen>
    );
  }
  return (
    <PastForm
      title={`Edit ${form.log.session.name}`}
      {...form}
      onChange={(draft) => setForm({ ...form, draft })}
      state={state}
      moment={moment}
      saving={saving}
      onSave={saving.mutate}
    />
  );
}
