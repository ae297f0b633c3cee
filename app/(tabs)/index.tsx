import { router, useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';

import { SyncChips } from '@/components/account/SyncChips';
import { Greeting } from '@/components/home/Greeting';
import { ResumeCard } from '@/components/home/ResumeCard';
import { NextSession } from '@/components/plan/NextSession';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { daysSince } from '@/core/session/gap';
import { useSessionActions, useSessionState } from '@/hooks/session';
import { useHomeNews } from '@/hooks/sessionQueries';
import { useToday } from '@/hooks/today';
import { useAfterPaint } from '@/utils/useAfterPaint';

function showSession(): void {
  router.navigate('/session');
}

function Resume(): ReactElement | null {
  const open = useSessionState((state) => state.open);
  const interrupted = useSessionState((state) => state.interrupted);
  useFocusEffect(useCallback(() => void (interrupted && showSession()), [interrupted]));
  // Under the session screen it keeps what it last showed, so that a tick has less to draw.
  const [shown, setShown] = useState(open);
  if (useIsFocused() && shown !== open) setShown(open);
  return shown ? <ResumeCard open={shown} onResume={showSession} /> : null;
}

export default function HomeScreen(): ReactElement {
  const { data: news, error, refetch } = useHomeNews();
  const { reload } = useSessionActions();
  const underWay = useSessionState(({ open }) => (open === undefined ? undefined : open !== null));
  // After Start or the rating, the next screen is drawn first, and the card that it covers follows.
  const wasUnderWay = useAfterPaint(underWay);
  const showsResume = wasUnderWay ?? underWay;
  const loadError = useSessionState((state) => state.loadError);
  const day = useToday();
  const query = {
    data: underWay === undefined ? undefined : news,
    error: loadError ?? error,
    refetch: () => Promise.all([reload(), refetch()]),
  };

  return (
    <Screen backdrop="fade" scrollKey={showsResume ? 'resume' : 'next'}>
      <Loaded query={query}>
        {(data) => {
          const days = data.lastStartedAt === null ? undefined : daysSince(data.lastStartedAt, day);
          return (
            <>
              <Greeting daysSinceLast={days}>
                <SyncChips />
              </Greeting>
              {showsResume ? (
                <Resume />
              ) : (
                <NextSession
                  lastStartedAt={data.lastStartedAt}
                  daysSinceLast={days ?? 0}
                  onStarted={showSession}
                />
              )}
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
