import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { ActiveSession } from '@/components/session/ActiveSession';
import { BackToHome } from '@/components/shell/BackToHome';
import { useShownSession } from '@/hooks/session';
import { usePullWhenShown } from '@/hooks/sync';

export default function SessionScreen(): ReactElement | null {
  usePullWhenShown();
  const open = useShownSession();
  if (open === undefined) return null;
  if (open === null) return <BackToHome />;
  if (open.resume.finishedAt !== null) return <Redirect href="/rate" />;
  return open.resume.pausedAt === undefined ? <ActiveSession open={open} /> : <BackToHome />;
}
