import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { SaveFailure } from '@/components/ui/SaveFailure';
import { Sheet } from '@/components/ui/Sheet';
import type { Equipment } from '@/core/model/vocabulary';
import { useChangePreferences, useTraining } from '@/hooks/training';

import { KitChecklist } from './KitPicker';

interface ElsewhereChoiceProps {
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
}

/** "Somewhere else today". It starts from the kit that was ticked last time. */
export function ElsewhereChoice({ isOn, onChange }: ElsewhereChoiceProps): ReactElement {
  const { kitElsewhere } = useTraining().preferences;
  const saving = useChangePreferences();
  const [kit, setKit] = useState<Equipment[]>();
  const open = (): void => setKit(kitElsewhere);

  function saved(): void {
    setKit(undefined);
    onChange(true);
  }

  return (
    <>
      {isOn ? (
        <ButtonRow>
          <Button kind="link" label="Change kit" onPress={open} />
          <Button kind="link" label="Usual place" onPress={() => onChange(false)} />
        </ButtonRow>
      ) : (
        <Button kind="link" icon="map-pin" label="Somewhere else today" onPress={open} />
      )}
      {kit && (
        <Sheet title="Somewhere else today" onClose={() => setKit(undefined)}>
          <AppText as="caption" tone="muted">
            You get this session for the kit at hand. Your rotation moves on, and your plan stays as it is.
          </AppText>
          <KitChecklist title="Kit at hand" kit={kit} onChange={setKit} />
          <SaveFailure error={saving.error} />
          <Button
            label="Use this kit"
            busy={saving.isPending}
            onPress={() => saving.mutate({ kitElsewhere: kit }, { onSuccess: saved })}
          />
        </Sheet>
      )}
    </>
  );
}
