import type { IconName } from '@/components/ui/Icon';
import type { PremiumStatus } from '@/core/premium/status';
import { dateText } from '@/utils/dateText';

export const FEATURES = {
  charts: {
    icon: 'trending-up',
    title: 'Charts for each exercise',
    text: 'Best weight and estimated 1RM over time.',
  },
  sets: {
    icon: 'list',
    title: 'Every set of a session',
    text: 'Each set’s weight and reps.',
  },
  trends: { icon: 'bar-chart-2', title: 'Weekly trends', text: 'This week beside your previous 4 weeks.' },
} as const satisfies Record<string, { icon: IconName; title: string; text: string }>;

export function statusWords(status: PremiumStatus): { title: string; text: string } {
  if (!status.unlocked) {
    return status.phase === 'new'
      ? { title: 'Free version', text: 'Your plan, logging and full history.' }
      : { title: 'Premium has ended', text: 'Everything you logged is still here.' };
  }
  const title = { trial: 'Premium trial', paid: 'Premium', grace: 'Premium is ending' }[status.phase];
  return { title, text: `Until ${dateText(status.until)}, offline too.` };
}
