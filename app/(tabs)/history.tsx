import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SessionList } from '@/components/history/SessionList';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useHistoryPages } from '@/hooks/history';
import { useToday } from '@/hooks/today';
import { useTraining } from '@/hooks/training';

function openSession(id: string): void {
  router.navigate({ pathname: '/detail/[id]', params: { id } });
}

export default function HistoryTab(): ReactElement {
  const { units } = useTraining().preferences;
  const today = useToday();
  const history = useHistoryPages();
  const isEmpty = history.data?.pages[0]?.sessions.length === 0;

  return (
    <Screen header={<TopBar title="History" />} scroll={isEmpty || history.isError}>
      <Loaded query={history}>
        {({ pages }) =>
          isEmpty ? (
            <Card>
              <Banner icon="list" title="No sessions yet – start your first one" level={2} />
              <Button label="Go to your next session" onPress={() => router.navigate('/')} />
            </Card>
          ) : (
            <SessionList
              pages={pages}
              units={units}
              today={today}
              onOpen={openSession}
              onNearEnd={() => void history.fetchNextPage({ cancelRefetch: false })}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
