import { addDays } from 'date-fns/addDays';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { TotalsTiles } from '@/components/history/TotalsTiles';
import { LockCard } from '@/components/premium/LockCard';
import { ChartCard, periodOf, type Range } from '@/components/progress/ChartCard';
import { ChartedExercises } from '@/components/progress/ChartedExercises';
import { MilestoneList } from '@/components/progress/MilestoneList';
import { exerciseQuantity, workQuantity } from '@/components/progress/quantities';
import { WeekTrends } from '@/components/progress/WeekTrends';
import { HistoryArriving } from '@/components/sync/HistoryArriving';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TopBar } from '@/components/ui/TopBar';
import { weekStart } from '@/core/stats/week';
import { useExerciseCharts, useOverview, useWorkCharts } from '@/hooks/history';
import { usePremium } from '@/hooks/premium';
import { useToday } from '@/hooks/today';
import { useTraining } from '@/hooks/training';
import { shortDateText } from '@/utils/dateText';

function VolumeChart(): ReactElement {
  const { units } = useTraining().preferences;
  const [range, setRange] = useState<Range>(null);
  const work = useWorkCharts(periodOf(range, useToday()));
  return (
    <Loaded query={work}>
      {(charts) => (
        <ChartCard
          name="Volume range"
          charts={charts.map(({ measure, points }) => ({ quantity: workQuantity(measure, units), points }))}
          range={range}
          onRange={setRange}
        />
      )}
    </Loaded>
  );
}

function ExerciseCharts(): ReactElement {
  const { catalogue, preferences } = useTraining();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [range, setRange] = useState<Range>(null);
  const charted = useExerciseCharts(chosenId, periodOf(range, useToday()));
  return (
    <Loaded query={charted}>
      {(shown) => {
        if (!shown)
          return <Notice icon="trending-up" text="Each exercise gets its charts after you log it." />;
        const exercise = catalogue.get(shown.exerciseId);
        const charts = shown.charts.map(({ measure, points }) => ({
          quantity: exerciseQuantity(measure, exercise, preferences.units),
          points,
        }));
        return (
          <>
            <ChartedExercises
              catalogue={catalogue}
              exercises={shown.exercises}
              chosenId={shown.exerciseId}
              onChoose={setChosenId}
            />
            <ChartCard name="Exercise range" charts={charts} range={range} onRange={setRange} />
          </>
        );
      }}
    </Loaded>
  );
}

export default function ProgressTab(): ReactElement {
  const { units } = useTraining().preferences;
  const today = useToday();
  const overview = useOverview(today);
  const premium = usePremium();
  const monday = weekStart(today);
  const openPaywall = (): void => router.navigate('/paywall');

  return (
    <Screen header={<TopBar title="Progress" />}>
      <HistoryArriving />
      <Loaded query={premium}>
        {(status) => (
          <>
            <Section
              title={`This week, ${shortDateText(monday)} – ${shortDateText(addDays(monday, 6).getTime())}`}
            >
              <Loaded query={overview}>
                {(figures) => (
                  <>
                    <TotalsTiles totals={figures.week} units={units} />
                    {status.unlocked && <WeekTrends overview={figures} units={units} />}
                  </>
                )}
              </Loaded>
            </Section>
            <Section title="Volume over time">
              <VolumeChart />
            </Section>
            {status.unlocked ? (
              <Section title="By exercise">
                <ExerciseCharts />
              </Section>
            ) : (
              <Section title="With Premium">
                <LockCard feature="charts" status={status} onOpen={openPaywall} />
                <LockCard feature="trends" status={status} onOpen={openPaywall} />
              </Section>
            )}
            {overview.data && (
              <Section title="Milestones">
                <MilestoneList overview={overview.data} units={units} today={today} />
              </Section>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
