import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SaveFailure } from '@/components/ui/SaveFailure';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TopBar } from '@/components/ui/TopBar';
import { SORE_AREA_LABELS } from '@/constants/planWording';
import { SORE_AREAS } from '@/core/model/vocabulary';
import { clearingSore, markingSore, unbarring } from '@/core/plan/avoid';
import { useTraining, useTrainingEdit } from '@/hooks/training';
import { goBack } from '@/utils/goBack';

export default function Avoid(): ReactElement {
  const { records, catalogue } = useTraining();
  const edit = useTrainingEdit();
  return (
    <Screen header={<TopBar title="What to avoid" onBack={goBack} />}>
      <SaveFailure error={edit.error} />
      <Section title="Sore areas">
        <AppText as="caption" tone="muted">
          Your plan and swaps leave out the lifts that load these. This is not medical advice.
        </AppText>
        <RowGroup>
          {SORE_AREAS.map((area) => {
            const isSore = records.soreArea.some(({ id }) => id === area);
            return (
              <Row
                key={area}
                label={SORE_AREA_LABELS[area]}
                checked={isSore}
                onPress={() => edit.mutate((state) => (isSore ? clearingSore : markingSore)(state, area))}
              />
            );
          })}
        </RowGroup>
      </Section>
      <Section title="Exercises left out">
        {records.barredExercise.length === 0 ? (
          <AppText as="caption" tone="muted">
            None. Choose Not for me on an exercise in a session, your rotation or the library.
          </AppText>
        ) : (
          <RowGroup>
            {records.barredExercise.map(({ id, hurts }) => {
              const { name } = catalogue.get(id);
              return (
                <Row
                  key={id}
                  label={name}
                  helper={hurts ? `It hurt your ${hurts}` : 'Not for me'}
                  badge={
                    <Button
                      kind="link"
                      label="Allow"
                      name={`Allow ${name}`}
                      onPress={() => edit.mutate(() => unbarring(id))}
                    />
                  }
                />
              );
            })}
          </RowGroup>
        )}
      </Section>
    </Screen>
  );
}
