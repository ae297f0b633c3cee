import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RoundButton } from '@/components/ui/RoundButton';
import { Track } from '@/components/ui/Track';
import { space } from '@/constants/theme';
import type { Session } from '@/core/model/session';
import { useCramped } from '@/utils/cramped';
import { clockText } from '@/utils/format';
import { useNow } from '@/utils/now';

function Elapsed({ session }: { readonly session: Session }): ReactElement {
  const seconds = Math.max(0, Math.floor((useNow(session.startedAt) - session.startedAt) / 1000));
  return (
    <AppText as="tag" tone="accent">
      {session.endedAt === null ? clockText(seconds) : 'Reopened'}
      {session.lighter && ' · Lighter'}
    </AppText>
  );
}

interface SessionHeaderProps {
  readonly session: Session;
  readonly setsDone: number;
  readonly setsLeft: number;
  readonly onBack: () => void;
  readonly onFinish: () => void;
}

export function SessionHeader({
  session,
  setsDone,
  setsLeft,
  onBack,
  onFinish,
}: SessionHeaderProps): ReactElement {
  const cramped = useCramped();
  return (
    <>
      <View style={styles.bar}>
        <RoundButton icon="chevron-left" name="Back" onPress={onBack} />
        <View style={styles.middle}>
          {!cramped && <AppText as="row">{session.name}</AppText>}
          {!cramped && <Elapsed session={session} />}
        </View>
        <Button small kind="tinted" label="Finish" onPress={onFinish} />
      </View>
      <Track name="Sets done" value={setsDone} max={setsDone + setsLeft} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  middle: { flex: 1 },
});
