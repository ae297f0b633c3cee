import type { ReactElement } from 'react';

import { PlaceSwitch } from '@/components/plan/PlaceSwitch';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { partsFor } from '@/core/plan/rackDraft';

import { PartEditor } from './PartEditor';
import { UnitsSwitch } from './UnitsSwitch';
import type { Kits, RackForm } from './useRackForm';

interface RackEditorProps {
  readonly form: RackForm;
  readonly inputs: Kits;
}

export function RackEditor({ form, inputs: { location, equipment } }: RackEditorProps): ReactElement {
  const place = location === 'both' ? form.place : location;
  const draft = form.draftAt(place);
  const parts = partsFor(equipment[place]);
  return (
    <>
      <AppText tone="muted">
        Your plan asks only for the weights that you list. Whatever you leave blank goes up in standard steps.
      </AppText>
      <PlaceSwitch location={location} place={place} onChange={form.showPlace} />
      {parts.length === 0 ? (
        <Notice
          title="Nothing to list here"
          text="Add dumbbells, a barbell, cables or machines to your equipment to list their weights."
        />
      ) : (
        <Section title="Marked in">
          <UnitsSwitch
            name="Marked in"
            units={draft.rack.units}
            onChange={(units) => form.change(place, { ...draft, rack: { ...draft.rack, units } })}
          />
        </Section>
      )}
      {parts.map((part) => (
        <PartEditor key={part} part={part} draft={draft} onChange={(next) => form.change(place, next)} />
      ))}
    </>
  );
}
