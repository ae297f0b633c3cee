import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RestPanel } from '@/components/rest/RestPanel';
import { Button } from '@/components/ui/Button';
import { RoundButton } from '@/components/ui/RoundButton';
import { space } from '@/constants/theme';
import type { Entry } from '@/core/session/entries';
import type { Rest } from '@/core/session/openSession';
import { useCramped } from '@/utils/cramped';

interface SessionFooterProps {
  readonly rest: Rest | null;
  /** The row to tick next, while this exercise has one. */
  readonly due: Entry | undefined;
  /** The next exercise with sets left. */
  readonly nextName: string | undefined;
  readonly onAdjustRest: (bySec: number) => void;
  readonly onSkipRest: () => void;
  readonly onList: () => void;
  readonly onTick: (entry: Entry) => void;
  readonly onNext: () => void;
  readonly onFinish: () => void;
}

/** The rest panel and one main button, which is always the next thing to do. */
export function SessionFooter({
  rest,
  due,
  nextName,
  onAdjustRest,
  onSkipRest,
  onList,
  onTick,
  onNext,
  onFinish,
}: SessionFooterProps): ReactElement {
  const cramped = useCramped();
  const main = due
    ? ({
        label: `${due.status === 'edited' ? 'Save' : 'Tick'} set ${due.number}`,
        icon: 'check',
        onPress: () => onTick(due),
      } as const)
    : nextName === undefined
      ? ({ label: cramped ? 'Rate it' : 'Finish and rate', icon: 'flag', onPress: onFinish } as const)
      : ({ label: cramped ? 'Next' : 'Next exercise', icon: 'arrow-right', onPress: onNext } as const);
  const upNext = `Up next: ${due ? `set ${due.number}` : (nextName ?? 'your rating')}`;
  return (
    <>
      {rest && <RestPanel rest={rest} upNext={upNext} onAdjust={onAdjustRest} onSkip={onSkipRest} />}
      <View style={styles.actions}>
        <RoundButton icon="list" name="All exercises" onPress={onList} />
        <View style={styles.main}>
          <Button {...main} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  main: { flex: 1 },
});
