import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import type { Answers, FileHistory } from '@/core/import/readHistory';
import { UNITS } from '@/core/model/vocabulary';

const UNIT_OPTIONS = UNITS.map((value) => ({ value, label: value }));
const ORDER_OPTIONS = [
  { value: 'day-first', label: 'Day first' },
  { value: 'month-first', label: 'Month first' },
] as const;

interface QuestionsProps {
  readonly history: FileHistory;
  readonly answers: Answers;
  readonly onAnswer: (answer: Answers) => void;
}

/** What the file does not say. Nothing is chosen in advance, because a wrong guess would spoil every set. */
export function Questions({ history, answers, onAnswer }: QuestionsProps): ReactElement {
  const { unitless, unclearDate } = history;
  return (
    <>
      {unitless && (
        <Section title="Which unit?">
          <AppText>
            The file doesn’t say. Its heaviest set is {unitless.exercise} at{' '}
            {Number(unitless.weight.toFixed(2))}.
          </AppText>
          <Segments
            name="Unit of the file"
            options={UNIT_OPTIONS}
            value={answers.units}
            onChange={(units) => onAnswer({ units })}
          />
        </Section>
      )}
      {unclearDate && (
        <Section title="Which date order?">
          <AppText>{unclearDate} can be read two ways.</AppText>
          <Segments
            name="Date order"
            options={ORDER_OPTIONS}
            value={answers.dateOrder}
            onChange={(dateOrder) => onAnswer({ dateOrder })}
          />
        </Section>
      )}
    </>
  );
}
