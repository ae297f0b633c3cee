import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Checklist } from '@/components/rate/Checklist';
import { RatingTiles } from '@/components/rate/RatingTiles';
import { BackToHome } from '@/components/shell/BackToHome';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RoundButton } from '@/components/ui/RoundButton';
import { SaveFailure } from '@/components/ui/SaveFailure';
import { Screen } from '@/components/ui/Screen';
import { space } from '@/constants/theme';
import { suggestTicks } from '@/core/adapt/suggest';
import type { Verdict } from '@/core/model/change';
import type { Rating } from '@/core/model/vocabulary';
import { marked, type OpenSession } from '@/core/session/open';
import { doneSetsOf, performedSession, setsLeft, stationsOf } from '@/core/session/stations';
import { useSessionActions, useSessionState, useShownSession } from '@/stores/session';
import { useSessionFlow } from '@/stores/sessionFlow';
import { useTraining } from '@/stores/training';
import { counted } from '@/utils/format';

interface RatingFormProps {
  readonly open: OpenSession;
  readonly onDone: (verdict: Verdict) => void;
}

function RatingForm({ open, onDone }: RatingFormProps): ReactElement {
  const training = useTraining();
  const { edit } = useSessionActions();
  const saveError = useSessionState((state) => state.saveError);
  const [verdict, setVerdict] = useState(open.bookmark.verdict);
  const { overtaken } = open.bookmark;
  const effect = overtaken
    ? 'You have trained since, so the plan stays as it is.'
    : 'Your answer shapes the next session.';
  const performed = performedSession(open);
  const left = setsLeft(stationsOf(open));

  function answer(changed: Verdict): void {
    setVerdict(changed);
    void edit((held) => marked(held, { verdict: changed }));
  }

  function choose(rating: Rating): void {
    if (rating === 'right' || overtaken) return onDone({ rating, ticked: [], routes: {} });
    if (rating === verdict?.rating) return;
    const suggested = suggestTicks(performed, rating).filter((row) => row.suggested);
    answer({ rating, ticked: suggested.map((row) => row.id), routes: {} });
  }

  const header = (
    <View style={styles.bar}>
      <RoundButton
        icon="chevron-left"
        name="Back to the session"
        onPress={() => void edit((held, { now }) => marked(held, { finishedAt: null, resumedAt: now }))}
      />
      {verdict && (
        <AppText as="section" heading={1}>
          How was it?
        </AppText>
      )}
    </View>
  );
  const footer = (verdict || saveError) && (
    <>
      <SaveFailure error={saveError} />
      {verdict && <Button label="Done" icon="check" onPress={() => onDone(verdict)} />}
    </>
  );

  return (
    <Screen backdrop="surface" header={header} footer={footer}>
      <View style={[styles.question, !verdict && styles.alone]}>
        {!verdict && (
          <Banner
            icon="check"
            title="How was it?"
            text={`${counted(doneSetsOf(open).length, 'set')} done${left > 0 ? `, ${left} left out` : ''}. ${effect}`}
          />
        )}
        <RatingTiles chosen={verdict?.rating} onChoose={choose} />
      </View>
      {verdict && verdict.rating !== 'right' && (
        <Checklist
          training={training}
          performed={performed}
          rows={suggestTicks(performed, verdict.rating)}
          verdict={verdict}
          onChange={answer}
        />
      )}
    </Screen>
  );
}

export default function RateScreen(): ReactElement | null {
  const open = useShownSession();
  const { complete } = useSessionFlow();
  const [ratedId, setRatedId] = useState<string>();

  if (ratedId && open?.session.id !== ratedId)
    return <Redirect href={{ pathname: '/summary', params: { id: ratedId } }} />;
  if (open === undefined) return null;
  if (open === null) return <BackToHome />;
  if (open.bookmark.finishedAt === null) return <Redirect href="/session" />;
  return (
    <RatingForm
      open={open}
      onDone={(verdict) => {
        setRatedId(open.session.id);
        void complete(open.session.id, verdict);
      }}
    />
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  question: { gap: space.xxl },
  alone: { flexGrow: 1, justifyContent: 'center' },
});
