import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import type { RackPart } from '@/core/plan/rackDraft';

import { RACK_PARTS } from './parts';

interface UnreadNoteProps {
  readonly part: RackPart | undefined;
}

/** Points from the button to a field whose error may be scrolled out of view. */
export function UnreadNote({ part }: UnreadNoteProps): ReactElement | null {
  if (!part) return null;
  return (
    <AppText as="caption" tone="danger" center>
      Check “{RACK_PARTS[part].fieldLabel}” first.
    </AppText>
  );
}
