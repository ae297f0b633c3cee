import { Redirect, router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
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
import { suggestedFeedback } from '@/core/session/suggest';
import type { Feedback } from '@/core/model/outing';
import { outingsOf } from '@/core/session/outings';
import type { Rating } from '@/core/model/vocabulary';
import { withResumePoint, type OpenSession } from '@/core/session/openSession';
import { tallyOf } from '@/core/session/pause';
import { useSessionActions, useSessionState, useShownSession } from '@/hooks/session';
import { useSessionFlow } from '@/hooks/sessionFlow';
import { useTraining } from '@/hooks/training';
import { useCramped } from '@/utils/cramped';
import { counted } from '@/utils/format';

interface RatingFormProps {
  readonly open: OpenSession;
  readonly onDone: (feedback: Feedback) => Promise<unknown>;
}

function RatingForm({ open, onDone }: RatingFormProps): ReactElement {
  const training = useTraining();
  const cramped = useCramped();
  const { edit } = useSessionActions();
  const saveError = useSessionState((state) => state.saveError);
  const [feedback, setFeedback] = useState(open.resume.feedback);
  const { overtaken } = open.resume;
  const effect = overtaken
    ? 'You have trained since, so the plan stays as it is.'
    : 'Your answer shapes the next session.';
  const outings = outingsOf(open);
  const { done, leftOut, notReached } = tallyOf(open);
  const tally = [
    `${counted(done, 'set')} done`,
    leftOut > 0 && `${leftOut} left out`,
    notReached > 0 && `${notReached} not reached`,
  ].filter(Boolean);

  function answer(changed: Feedback): void {
    setFeedback(changed);
    void edit((held) => withResumePoint(held, { feedback: changed }));
  }

  async function choose(rating: Rating): Promise<void> {
    if (rating === 'right' || overtaken) await onDone({ rating, ticked: [], options: {} });
    else if (rating !== feedback?.rating) answer(suggestedFeedback(outings, rating));
  }

  const header = (
    <View style={styles.bar}>
      <RoundButton
        icon="chevron-left"
        name="Back to the session"
        onPress={() =>
          void edit((held, { now }) => withResumePoint(held, { finishedAt: null, resumedAt: now }))
        }
      />
      {feedback && (
        <AppText as={cramped ? 'row' : 'section'} heading={1}>
          How was it?
        </AppText>
      )}
    </View>
  );
  const footer = (feedback || saveError) && (
    <>
      <SaveFailure error={saveError} />
      {feedback && <Button label="Done" icon="check" saves onPress={() => onDone(feedback)} />}
    </>
  );

  return (
    <Screen backdrop="surface" header={header} footer={footer}>
      <View style={[styles.question, !feedback && styles.alone]}>
        {!feedback && <Banner icon="check" title="How was it?" text={`${tally.join(', ')}. ${effect}`} />}
        <RatingTiles chosen={feedback?.rating} onChoose={choose} />
      </View>
      {feedback && feedback.rating !== 'right' && (
        <Checklist training={training} outings={outings} feedback={feedback} onChange={answer} />
      )}
    </Screen>
  );
}

export default function RateScreen(): ReactElement | null {
  const open = useShownSession();
  const { complete } = useSessionFlow();
  const [ratedId, setRatedId] = useState<string>();
  const endedId = open?.session.id === ratedId ? undefined : ratedId;
  // `Redirect` waits a render before it moves, and an empty screen can be painted meanwhile.
  useEffect(() => {
    if (endedId) router.replace({ pathname: '/summary', params: { id: endedId } });
  }, [endedId]);

  if (endedId || open === undefined) return null;
  if (open === null) return <BackToHome />;
  if (open.resume.finishedAt === null) return <Redirect href="/session" />;
  return (
    <RatingForm
      open={open}
      onDone={(feedback) => {
        setRatedId(open.session.id);
        return complete(open.session.id, feedback);
      }}
    />
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  question: { gap: space.xxl },
  alone: { flexGrow: 1, justifyContent: 'center' },
});
