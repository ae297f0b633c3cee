import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';

/** The way in from Settings. The work is on a screen of its own, so none of it loads until it is wanted. */
export function TransferSection(): ReactElement {
  return (
    <Section title="Your data">
      <RowGroup>
        <Row
          icon="download"
          label="Import and export"
          helper="Strong, Hevy, FitNotes and backups"
          onPress={() => router.navigate('/transfer')}
        />
      </RowGroup>
    </Section>
  );
}
