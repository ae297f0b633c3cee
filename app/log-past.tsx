import { startOfHour } from 'date-fns/startOfHour';
import { useState, type ReactElement } from 'react';

import { PastForm } from '@/components/past/PastForm';
import { WhichSession } from '@/components/past/WhichSession';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import type { SessionLog } from '@/core/model/session';
import type { UsualPlace } from '@/core/model/vocabulary';
import { draftLift, draftOf, type Draft } from '@/core/past/draft';
import { blankLog } from '@/core/past/mend';
import { movedToDay } from '@/core/past/when';
import { planSession } from '@/core/session/planned';
import { useFormMoment, useLogPastSession } from '@/hooks/past';
import { useHomeNews } from '@/hooks/sessionQueries';
import { useTraining } from '@/hooks/training';
import { goBack } from '@/utils/goBack';

interface Form {
  readonly log: SessionLog;
  readonly draft: Draft;
  /** It is the session that was next in the plan when the form opened. */
  readonly wasNext: boolean;
  readonly lastStartedAt: number;
}

export default function LogPastSession(): ReactElement {
  const state = useTraining();
  const moment = useFormMoment();
  const { now, newId } = moment;
  const news = useHomeNews().data;
  const saving = useLogPastSession();
  const [form, setForm] = useState<Form>();
  const [movesPlanOn, setMovesPlanOn] = useState(true);

  function begin(place: UsualPlace, templateIndex: number | null): void {
    const planned = templateIndex === null ? undefined : planSession(state, { place, templateIndex });
    const { name = 'Extra session', focus = '', exercises = [] } = planned ?? {};
    const startedAt = movedToDay(startOfHour(now).getTime(), 1, now);
    const log = blankLog({ id: newId(), name, focus, place, startedAt });
    const draft = { ...draftOf(log), lifts: exercises.map((asked) => draftLift(asked, newId)) };
    setForm({
      log,
      draft,
      wasNext: templateIndex === state.plan.nextTemplateIndex,
      lastStartedAt: news?.lastStartedAt ?? 0,
    });
  }

  if (!form) {
    return (
      <Screen header={<TopBar title="Log a past session" onBack={goBack} />}>
        <WhichSession state={state} lastPlace={news?.lastPlace} onChoose={begin} />
      </Screen>
    );
  }
  const { log, draft } = form;
  const standsForNext = form.wasNext && draft.startedAt > form.lastStartedAt;
  return (
    <PastForm
      title={`Log ${log.session.name}`}
      log={log}
      draft={draft}
      onChange={(changed) => setForm({ ...form, draft: changed })}
      state={state}
      moment={moment}
      saving={saving}
      onSave={(mend) => saving.mutate({ blank: log, mend, movesPlanOn: standsForNext && movesPlanOn })}
    >
      {standsForNext && (
        <RowGroup>
          <Row
            label="Move my plan on"
            helper={`Home will show the session after ${log.session.name}`}
            checked={movesPlanOn}
            onPress={() => setMovesPlanOn(!movesPlanOn)}
          />
        </RowGroup>
      )}
    </PastForm>
  );
}
