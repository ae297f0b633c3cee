import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RoundButton } from '@/components/ui/RoundButton';
import { Track } from '@/components/ui/Track';
import { space } from '@/constants/theme';
import { trainedSec } from '@/core/session/length';
import type { OpenSession } from '@/core/session/openSession';
import { pauseSession } from '@/core/session/pause';
import { useSessionActions } from '@/hooks/session';
import { useCramped } from '@/utils/cramped';
import { clockText } from '@/utils/format';
import { goBack } from '@/utils/goBack';
import { useNow } from '@/utils/now';

function Elapsed({ open }: { readonly open: OpenSession }): ReactElement {
  const { session, resume } = open;
  const now = useNow(session.startedAt);
  return (
    <AppText as="tag" tone="accent">
      {session.endedAt === null ? clockText(trainedSec(open, now, resume.pauses)) : 'Reopened'}
      {session.lighter && ' · Lighter'}
    </AppText>
  );
}

interface SessionHeaderProps {
  readonly open: OpenSession;
  readonly setsDone: number;
  readonly setsLeft: number;
  readonly onFinish: () => void;
}

export function SessionHeader({ open, setsDone, setsLeft, onFinish }: SessionHeaderProps): ReactElement {
  const cramped = useCramped();
  const { edit } = useSessionActions();
  const pause = (): void => void edit((held, { now }) => pauseSession(held, now));
  return (
    <>
      <View style={styles.bar}>
        <RoundButton icon="chevron-left" name="Back" onPress={goBack} />
        <View style={styles.middle}>
          {!cramped && (
            <AppText as="row" numberOfLines={1}>
              {open.session.name}
            </AppText>
          )}
          {!cramped && <Elapsed open={open} />}
        </View>
        {!open.session.reopened && <RoundButton icon="pause" name="Called away" onPress={pause} />}
        <Button small kind="tinted" label="Finish" onPress={onFinish} />
      </View>
      <Track name="Sets done" value={setsDone} max={setsDone + setsLeft} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  middle: { flex: 1 },
});
