import { useState, type ReactElement } from 'react';

import { OtherAccountLink } from '@/components/account/OtherAccountLink';
import { KnownWeightsRow } from '@/components/finding/KnownWeightsRow';
import type { Setup } from '@/services/plan/setup';
import { Choices } from '@/components/plan/Choices';
import { KitPicker } from '@/components/plan/KitPicker';
import { PlaceSwitch } from '@/components/plan/PlaceSwitch';
import { QuestionHeading } from '@/components/plan/QuestionHeading';
import { LOCATION_QUESTION, QUICK_QUESTIONS, type Answers } from '@/components/plan/questions';
import { SetupExtras } from '@/components/plan/SetupExtras';
import { StepButtons } from '@/components/plan/StepButtons';
import { useSteps } from '@/components/plan/useSteps';
import { TransferLink } from '@/components/transfer/TransferLink';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SaveFailure } from '@/components/ui/SaveFailure';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Track } from '@/components/ui/Track';
import { RackEditor } from '@/components/weights/RackEditor';
import { UnreadNote } from '@/components/weights/UnreadNote';
import { useRackForm } from '@/components/weights/useRackForm';
import { AT_PLACE } from '@/constants/planWording';
import { planInputsSchema } from '@/core/model/profile';
import { DEFAULT_PREFERENCES } from '@/core/model/preferences';
import { STARTING_EQUIPMENT } from '@/core/plan/equipment';
import { useFinishSetup } from '@/hooks/plan';

const STEP_COUNT = QUICK_QUESTIONS.length + 1;

export default function Onboarding(): ReactElement {
  const { index, advanceSoon, back } = useSteps();
  const [answers, setAnswers] = useState<Answers>({ equipment: STARTING_EQUIPMENT });
  const [units, setUnits] = useState(DEFAULT_PREFERENCES.units);
  const [knownWeights, setKnownWeights] = useState<Setup['knownWeights']>();
  const [listing, setListing] = useState(false);
  const weights = useRackForm({ units, racks: {} }, answers.location ?? 'gym', 'gym');
  const setup = useFinishSetup();

  const question = QUICK_QUESTIONS[index] ?? LOCATION_QUESTION;
  const isLast = question === LOCATION_QUESTION;
  const inputs = isLast ? planInputsSchema.safeParse(answers).data : undefined;

  function answer(change: Answers): void {
    setAnswers({ ...answers, ...change });
    if (answers.location === 'both' && change.location && change.location !== 'both')
      weights.keepFor(change.location);
    if (!isLast) advanceSoon();
  }

  function finish(): void {
    const racks = inputs && weights.submit(inputs);
    if (inputs && racks) setup.mutate({ inputs, units, racks, knownWeights });
    else setListing(true);
  }

  const header = (
    <>
      <Track name="Setup progress" value={index + 1} max={STEP_COUNT} />
      <AppText as="tag" tone="muted" center aria-live="polite">
        {index + 1} of {STEP_COUNT}
      </AppText>
    </>
  );
  const footer =
    index === 0 ? (
      <OtherAccountLink />
    ) : (
      <StepButtons onBack={back}>
        {isLast && (
          <Button label="Finish" icon="check" disabled={!inputs} busy={setup.isPending} onPress={finish} />
        )}
      </StepButtons>
    );

  return (
    <Screen backdrop="fade" header={header} footer={footer} scrollKey={`${index} ${setup.failureCount}`}>
      <SaveFailure error={setup.error} />
      <QuestionHeading question={question} />
      <Choices question={question} answers={answers} onAnswer={answer} />
      {index === 0 && <TransferLink />}
      {inputs && (
        <>
          <KitPicker {...inputs} onChange={(equipment) => answer({ equipment })} />
          <SetupExtras
            units={units}
            hasListedWeights={weights.isListed}
            onUnits={setUnits}
            onOpenWeights={() => setListing(true)}
          >
            <KnownWeightsRow
              setup={{ inputs, units, racks: weights.racks, knownWeights }}
              onChange={setKnownWeights}
            />
          </SetupExtras>
        </>
      )}
      {inputs && listing && (
        <Sheet title={`My weights ${AT_PLACE[weights.place]}`} onClose={() => setListing(false)}>
          <PlaceSwitch location={inputs.location} place={weights.place} onChange={weights.showPlace} />
          <RackEditor form={weights} inputs={inputs} />
          <UnreadNote part={weights.unread} />
          <Button label="Done" onPress={() => setListing(!weights.submit(inputs))} />
        </Sheet>
      )}
    </Screen>
  );
}
