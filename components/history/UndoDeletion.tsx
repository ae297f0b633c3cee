import { use, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { SaveFailure } from '@/components/ui/SaveFailure';
import { TabBarHeight } from '@/components/ui/Screen';
import { space } from '@/constants/theme';
import type { Deletion } from '@/services/history/sessions';
import { dayText } from '@/utils/dateText';

interface UndoDeletionProps {
  readonly deletion: Deletion;
  readonly error: Error | null;
  readonly onUndo: () => void;
  readonly onClose: () => void;
}

/** Stays under History's list, however far that is scrolled, until it is answered. */
export function UndoDeletion({ deletion, error, onUndo, onClose }: UndoDeletionProps): ReactElement {
  const marginBottom = use(TabBarHeight);
  const { session, movedTargets } = deletion;
  return (
    <View style={[styles.foot, { marginBottom }]}>
      <ScrollView tabIndex={0}>
        <SaveFailure error={error} />
        <Notice
          announced
          icon="trash-2"
          tone="notice"
          title={`Deleted ${session.name}, ${dayText(session.startedAt)}`}
          text={
            movedTargets.length > 0
              ? ['This changes what you lift next time.', ...movedTargets].join('\n')
              : 'What you lift next time stays the same.'
          }
        />
      </ScrollView>
      <ButtonRow>
        <Button small kind="tinted" icon="rotate-ccw" label="Undo" onPress={onUndo} />
        <Button small kind="quiet" label="OK" onPress={onClose} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { maxHeight: '45%', gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
