import { useState, type ReactElement } from 'react';

import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';

interface RestRowProps {
  readonly restSec: number | null;
  readonly onChange: (restSec: number | null) => void;
}

const CHOICES = [null, 30, 45, 60, 90, 120, 150, 180, 240, 300];

function restText(restSec: number | null): string {
  if (restSec === null) return 'By exercise';
  return restSec < 120 ? `${restSec} s` : `${restSec / 60} min`;
}

export function RestRow({ restSec, onChange }: RestRowProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row icon="clock" label="Default rest" value={restText(restSec)} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="Default rest" onClose={() => setOpen(false)}>
          {CHOICES.map((choice) => (
            <ChoiceCard
              key={restText(choice)}
              role="radio"
              label={restText(choice)}
              helper={
                choice === null ? 'Longer after big lifts, and fitted to your session length' : undefined
              }
              checked={choice === restSec}
              onPress={() => {
                onChange(choice);
                setOpen(false);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
