import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { colors } from '@/constants/theme';

const ACTIONS = {
  import: { icon: 'download', label: 'Import a CSV file', helper: 'From Strong, Hevy, FitNotes or this app' },
  restore: { icon: 'rotate-ccw', label: 'Restore a backup', helper: 'One that this app saved' },
  sets: { icon: 'share', label: 'Export sets', helper: 'A CSV file, for a spreadsheet' },
  backup: { icon: 'save', label: 'Save a backup', helper: 'Your plan, settings and history' },
} as const;
export type FileAction = keyof typeof ACTIONS;

interface FileActionsProps {
  readonly canExport: boolean;
  /** The action whose file is being opened or made. */
  readonly busy: FileAction | false;
  readonly onPress: (action: FileAction) => void;
}

export function FileActions({ canExport, busy, onPress }: FileActionsProps): ReactElement {
  const group = (title: string, actions: readonly FileAction[]): ReactElement => (
    <Section title={title}>
      <RowGroup>
        {actions.map((action) => (
          <Row
            key={action}
            {...ACTIONS[action]}
            badge={busy === action && <ActivityIndicator aria-label="Working" color={colors.accent} />}
            onPress={() => busy === action || onPress(action)}
          />
        ))}
      </RowGroup>
    </Section>
  );
  return (
    <>
      {group('Bring in', ['import', 'restore'])}
      {canExport && group('Take out', ['sets', 'backup'])}
    </>
  );
}
