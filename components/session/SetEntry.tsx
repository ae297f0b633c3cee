import { useState, type ReactElement, type Ref } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, radius, space, tones, TOUCH } from '@/constants/theme';
import type { Parsed } from '@/core/input/number';
import type { Exercise } from '@/core/model/exercise';
import type { Units } from '@/core/model/vocabulary';
import type { Entry } from '@/core/session/entries';
import { useSessionActions } from '@/hooks/session';
import { useSteadyHandler } from '@/utils/steadyHandler';

import { SetField } from './SetField';
import { TickBox } from './TickBox';

/** Shared with the table's headings, so that the columns line up. */
export const columns = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 6 },
  number: { minWidth: 30 },
  weight: { flex: 3, minWidth: 0 },
  reps: { flex: 2, minWidth: 0 },
  tick: { width: TOUCH },
});

interface SetEntryProps {
  readonly ref?: Ref<View>;
  readonly entry: Entry;
  /** "Set 2", with the exercise before it when the screen shows more than one. */
  readonly name: string;
  readonly units: Units;
  readonly exercise: Exercise;
  /** The row that the steppers and the main button act on. */
  readonly current: boolean;
  readonly hint?: string;
  readonly onToggle: (entry: Entry) => Promise<void>;
}

/** A field is empty or 0 on the way to most numbers, so that is a fault only once the user has left it. */
function faultIn(parsed: Parsed, text: string, isTyping: boolean): string | undefined {
  return parsed.ok || (isTyping && /^(0?[.,]?0?|\d+:\d?)$/.test(text)) ? undefined : parsed.message;
}

export function SetEntry({
  ref,
  entry,
  name,
  units,
  exercise,
  current,
  hint,
  onToggle,
}: SetEntryProps): ReactElement {
  const { type, touch } = useSessionActions();
  const [typingIn, setTypingIn] = useState<'weight' | 'reps'>();
  const { sessionExerciseId, number, warmUp, weightText, repsText, status } = entry;
  // Built from plain values, so that the fields are not drawn again when another row changes.
  const at = { sessionExerciseId, number, warmUp };
  const done = status === 'done';
  const weightFault = faultIn(entry.weight, weightText, typingIn === 'weight');
  const repsFault = faultIn(entry.reps, repsText, typingIn === 'reps');
  const fault = [weightFault, repsFault].filter(Boolean).join(' ');
  const remark = fault || (hint ?? (status === 'edited' ? 'Changed. Tick it to save the change.' : ''));

  function focus(field: 'weight' | 'reps'): void {
    setTypingIn(field);
    touch(at);
  }

  const toggle = useSteadyHandler(() => {
    Keyboard.dismiss();
    setTypingIn(undefined);
    return onToggle(entry);
  });

  return (
    <View ref={ref} style={[styles.row, done && styles.done, current && styles.current]}>
      <View style={columns.line}>
        <AppText
          as={warmUp ? 'tag' : 'row'}
          tone={warmUp ? 'notice' : done || current ? 'accent' : 'muted'}
          center
          style={columns.number}
        >
          {warmUp ? `W${number}` : number}
        </AppText>
        <SetField
          name={`${name} ${exercise.load === 'assisted' ? 'help' : 'weight'} in ${units}`}
          inputMode="decimal"
          value={weightText}
          settled={done}
          invalid={weightFault !== undefined}
          onChangeText={(text) => type(at, { weight: { text, units } })}
          onFocus={() => focus('weight')}
          onBlur={() => setTypingIn(undefined)}
          style={columns.weight}
        />
        <SetField
          name={`${name} ${exercise.countedIn}`}
          inputMode="numeric"
          value={repsText}
          settled={done}
          invalid={repsFault !== undefined}
          onChangeText={(reps) => type(at, { reps })}
          onFocus={() => focus('reps')}
          onBlur={() => setTypingIn(undefined)}
          style={columns.reps}
        />
        <TickBox at={at} name={name} done={done} onToggle={toggle} />
      </View>
      {remark !== '' && (
        <AppText
          as="caption"
          tone={fault ? 'danger' : 'notice'}
          role={fault ? 'alert' : undefined}
          style={styles.remark}
        >
          {remark}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: 3,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.card,
  },
  done: { backgroundColor: tones.accent.fill },
  current: { borderColor: colors.accent },
  remark: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
