import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SessionList } from '@/components/history/SessionList';
import { UndoDeletion } from '@/components/history/UndoDeletion';
import { Loaded } from '@/components/ui/Loaded';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useHistoryPages } from '@/hooks/history';
import { useUndoOffer } from '@/hooks/past';
import { useHistoryFetched } from '@/hooks/sync';
import { useToday } from '@/hooks/today';
import { useTraining } from '@/hooks/training';

function openSession(id: string): void {
  router.navigate({ pathname: '/detail/[id]', params: { id } });
}

export default function HistoryTab(): ReactElement {
  const { units } = useTraining().preferences;
  const today = useToday();
  const arriving = typeof useHistoryFetched() === 'number';
  const undo = useUndoOffer();
  const history = useHistoryPages();
  const log = (
    <RoundButton icon="plus" name="Log a past session" onPress={() => router.navigate('/log-past')} />
  );

  return (
    <Screen header={<TopBar title="History" trailing={log} />} scroll={history.isError}>
      <Loaded query={history}>
        {({ pages }) => (
          <>
            <SessionList
              pages={pages}
              units={units}
              today={today}
              arriving={arriving}
              onOpen={openSession}
              onNearEnd={() => void history.fetchNextPage({ cancelRefetch: false })}
            />
            {undo && <UndoDeletion {...undo} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
