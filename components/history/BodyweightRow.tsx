import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import type { BodyweightWork } from '@/core/stats/totals';
import { bodyweightText } from '@/utils/workText';

interface BodyweightRowProps {
  readonly work: BodyweightWork;
}

/** Goes under a volume, to show the work that the volume leaves out. */
export function BodyweightRow({ work }: BodyweightRowProps): ReactElement | null {
  if (work.bodyweightSets === 0) return null;
  return (
    <RowGroup>
      <Row icon="user" label="Bodyweight, bands and holds" helper={bodyweightText(work)} />
    </RowGroup>
  );
}
