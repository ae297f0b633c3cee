import type { ReactElement } from 'react';

import { ButtonRow } from '@/components/ui/ButtonRow';
import { Segments } from '@/components/ui/Segments';
import { TogglePill } from '@/components/ui/TogglePill';
import { SESSION_MINUTES } from '@/core/model/vocabulary';

/** Choices for this session alone. */
export interface Today {
  readonly minutes?: number;
  readonly lighter?: boolean;
  readonly isElsewhere?: boolean;
}

const SHORT_MINUTES = [10, 15, ...SESSION_MINUTES];

interface TodayChoicesProps {
  readonly today: Today;
  /** The session's length when it is not shortened. */
  readonly usualMinutes: number;
  readonly onChange: (change: Today) => void;
}

export function TodayChoices({ today, usualMinutes, onChange }: TodayChoicesProps): ReactElement {
  const offered = SHORT_MINUTES.filter((minutes) => minutes < usualMinutes || minutes === today.minutes);
  const short = today.minutes !== undefined;
  return (
    <>
      <ButtonRow>
        {offered.length > 0 && (
          <TogglePill
            icon="clock"
            label="Short on time"
            checked={short}
            onPress={() => onChange({ minutes: short ? undefined : offered.at(-1) })}
          />
        )}
        <TogglePill
          icon="moon"
          label="Lighter today"
          checked={today.lighter === true}
          onPress={() => onChange({ lighter: !today.lighter })}
        />
      </ButtonRow>
      {short && (
        <Segments
          name="Minutes today"
          options={offered.map((value) => ({ value, label: `${value} min` }))}
          value={today.minutes}
          onChange={(minutes) => onChange({ minutes })}
        />
      )}
    </>
  );
}
