import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View, type CellRendererProps } from 'react-native';

import { HistoryArriving } from '@/components/sync/HistoryArriving';
import { useContentPadding } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { space } from '@/constants/theme';
import type { Units } from '@/core/model/vocabulary';
import { dayEnd, weekStart } from '@/core/stats/week';
import type { HistoryPage, ListedSession } from '@/services/history/sessions';
import { monthText } from '@/utils/dateText';

import { NoSessions } from './NoSessions';
import { SessionRow } from './SessionRow';
import { TotalsTiles } from './TotalsTiles';

interface SessionListProps {
  readonly pages: readonly HistoryPage[];
  readonly units: Units;
  readonly today: number;
  /** Older sessions are still being fetched. */
  readonly arriving: boolean;
  readonly onOpen: (sessionId: string) => void;
  readonly onNearEnd: () => void;
}

function periodName(startedAt: number, today: number): string {
  if (startedAt >= dayEnd(today)) return 'Dated in the future';
  const week = weekStart(startedAt);
  if (week === weekStart(today)) return 'This week';
  return week === weekStart(today, -1) ? 'Last week' : monthText(startedAt);
}

/** A browser measures every row as 0 high while another screen covers the list, which would lose the list's place. */
function Cell({ children, style, onLayout }: CellRendererProps<ListedSession>): ReactElement {
  return (
    <View style={style} onLayout={(event) => event.nativeEvent.layout.height > 0 && onLayout?.(event)}>
      {children}
    </View>
  );
}

export function SessionList({
  pages,
  units,
  today,
  arriving,
  onOpen,
  onNearEnd,
}: SessionListProps): ReactElement {
  const sessions = pages.flatMap((page) => page.sessions);
  return (
    <FlatList
      data={sessions}
      contentContainerStyle={useContentPadding()}
      CellRendererComponent={Cell}
      initialNumToRender={8}
      windowSize={7}
      onEndReached={onNearEnd}
      ListHeaderComponent={
        <>
          <HistoryArriving />
          {sessions.length > 0 && (
            <Section title={arriving ? 'Fetched so far' : 'All time'}>
              <TotalsTiles totals={pages[0]!.allTime} units={units} />
            </Section>
          )}
        </>
      }
      ListEmptyComponent={arriving ? null : <NoSessions />}
      renderItem={({ item, index }) => {
        const row = <SessionRow session={item} units={units} onOpen={onOpen} />;
        const period = periodName(item.startedAt, today);
        const newer = sessions[index - 1];
        const continues = newer && periodName(newer.startedAt, today) === period;
        return (
          <View style={continues ? styles.next : styles.first}>
            {continues ? row : <Section title={period}>{row}</Section>}
          </View>
        );
      }}
    />
  );
}

// Spacing sits inside each cell, since the list measures cells to stand in for the ones it drops.
const styles = StyleSheet.create({
  first: { paddingTop: space.lg },
  next: { paddingTop: space.sm },
});
