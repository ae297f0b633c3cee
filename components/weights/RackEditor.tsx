import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import type { Units } from '@/core/model/vocabulary';
import { listsWeights, markedIn, partsFor } from '@/core/plan/rackDraft';

import { PartEditor } from './PartEditor';
import { UnitsSwitch } from './UnitsSwitch';
import type { Kits, RackForm } from './useRackForm';

interface RackEditorProps {
  readonly form: RackForm;
  readonly inputs: Kits;
}

/** The weights at the form's place. Whoever shows it keeps the place in view. */
export function RackEditor({ form, inputs: { equipment } }: RackEditorProps): ReactElement {
  const { place } = form;
  const [asked, setAsked] = useState<Units>();
  const draft = form.draftAt(place);
  const parts = partsFor(equipment[place]);

  function mark(units: Units, keepsNumbers: boolean): void {
    form.change(place, markedIn(draft, units, keepsNumbers));
    setAsked(undefined);
  }

  return (
    <>
      <AppText tone="muted">
        Your plan asks only for the weights that you list. Whatever you leave blank goes up in standard steps.
      </AppText>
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
            onChange={(units) => (listsWeights(draft.rack) ? setAsked(units) : mark(units, false))}
          />
        </Section>
      )}
      {parts.map((part) => (
        <PartEditor key={part} part={part} draft={draft} onChange={(next) => form.change(place, next)} />
      ))}
      {asked && (
        <Dialog
          icon="disc"
          title={`Are these marked in ${asked}?`}
          text={`You listed them in ${draft.rack.units}. To only see your weights in ${asked}, change Units instead.`}
          onClose={() => setAsked(undefined)}
        >
          <Button small kind="quiet" label={`Same numbers, in ${asked}`} onPress={() => mark(asked, true)} />
          <Button
            small
            kind="quiet"
            label={`Start a new list in ${asked}`}
            onPress={() => mark(asked, false)}
          />
          <Button small label={`Keep them in ${draft.rack.units}`} onPress={() => setAsked(undefined)} />
        </Dialog>
      )}
    </>
  );
}
