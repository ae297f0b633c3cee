import { useState, type ReactElement } from 'react';

import { PlaceSwitch } from '@/components/plan/PlaceSwitch';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import type { TrainingState } from '@/core/model/state';
import type { UsualPlace } from '@/core/model/vocabulary';

interface WhichSessionProps {
  readonly state: TrainingState;
  readonly lastPlace: UsualPlace | null | undefined;
  /** The index is null for a session that is not in the plan. */
  readonly onChoose: (place: UsualPlace, templateIndex: number | null) => void;
}

export function WhichSession({
  state: { plan, profile },
  lastPlace,
  onChoose,
}: WhichSessionProps): ReactElement {
  const [chosen, setChosen] = useState<UsualPlace>();
  const place = profile.location === 'both' ? (chosen ?? lastPlace ?? 'gym') : profile.location;
  return (
    <>
      <PlaceSwitch location={profile.location} place={place} onChange={setChosen} />
      <Section title="What did you do?">
        <RowGroup>
          {plan.templates.map(({ key, name, focus }, index) => (
            <Row
              key={key}
              label={name}
              helper={[focus, index === plan.nextTemplateIndex && 'Next in your plan']
                .filter(Boolean)
                .join(' · ')}
              onPress={() => onChoose(place, index)}
            />
          ))}
          <Row
            label="Something else"
            helper="Add the exercises yourself"
            onPress={() => onChoose(place, null)}
          />
        </RowGroup>
      </Section>
    </>
  );
}
