import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RoundButton } from '@/components/ui/RoundButton';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { space } from '@/constants/theme';
import { movedToDay, stepped, type DatePart } from '@/core/past/when';
import { fullDayText, monthName, timeText, weekdayText } from '@/utils/dateText';

interface WhenSheetProps {
  readonly startedAt: number;
  readonly now: number;
  readonly onChange: (startedAt: number) => void;
  readonly onClose: () => void;
}

const PARTS: readonly { part: DatePart; name: string; text: (instant: number) => string }[] = [
  { part: 'days', name: 'Day', text: (at) => `${weekdayText(at)} ${new Date(at).getDate()}` },
  { part: 'months', name: 'Month', text: monthName },
  { part: 'years', name: 'Year', text: (at) => String(new Date(at).getFullYear()) },
  { part: 'hours', name: 'Hour', text: (at) => timeText(at).slice(0, 2) },
  { part: 'minutes', name: 'Minute', text: (at) => timeText(at).slice(3) },
];

const RECENT_DAYS = [
  { value: 1, label: 'Yesterday' },
  { value: 0, label: 'Today' },
];

/** A date and a time by taps alone, so it is never mistyped or in the future. */
export function WhenSheet({ startedAt, now, onChange, onClose }: WhenSheetProps): ReactElement {
  const chosen = RECENT_DAYS.find(
    ({ value }) => fullDayText(movedToDay(startedAt, value, now)) === fullDayText(startedAt),
  );

  function button(part: DatePart, name: string, step: 1 | -1): ReactElement {
    const next = stepped(startedAt, part, step, now);
    return (
      <RoundButton
        repeats
        icon={step > 0 ? 'plus' : 'minus'}
        name={`${name} ${step > 0 ? 'later' : 'earlier'}`}
        disabled={step * (next - startedAt) <= 0}
        onPress={() => onChange(next)}
      />
    );
  }

  return (
    <Sheet title="When did it start?" onClose={onClose}>
      <Segments
        name="Recent days"
        options={RECENT_DAYS}
        value={chosen?.value ?? -1}
        onChange={(daysAgo) => onChange(movedToDay(startedAt, daysAgo, now))}
      />
      {PARTS.map(({ part, name, text }) => (
        <View key={part} style={styles.line}>
          {button(part, name, -1)}
          <View accessible aria-live="polite" style={styles.value}>
            <AppText as="tag" tone="muted" center>
              {name}
            </AppText>
            <AppText as="button" center>
              {text(startedAt)}
            </AppText>
          </View>
          {button(part, name, 1)}
        </View>
      ))}
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  value: { flex: 1 },
});
