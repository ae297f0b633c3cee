import { useState } from 'react';

import type { Today } from '@/components/home/TodayChoices';
import { useClockFact } from '@/hooks/today';

const LAPSE_MS = 12 * 3_600_000;

/** The day's choices, and the function that changes some of them. They lapse after 12 hours unused. */
export function useTodayChoices(): [Today, (change: Today) => void] {
  const [chosen, setChosen] = useState<{ readonly today: Today; readonly at: number }>();
  const hasLapsed = useClockFact((now) => chosen !== undefined && now - chosen.at >= LAPSE_MS);
  const today = chosen && !hasLapsed ? chosen.today : {};
  return [today, (change) => setChosen({ today: { ...today, ...change }, at: Date.now() })];
}
