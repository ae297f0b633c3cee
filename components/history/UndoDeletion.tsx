import { use, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { SaveFailure } from '@/components/ui/SaveFailure';
import { TabBarHeight } from '@/components/ui/Screen';
import { space } from '@/constants/theme';
import { useLocalMutation, useLocalQuery } from '@/hooks/localQueries';
import { forgetDeletion, readDeletion, undoDeletion } from '@/services/history/sessions';
import { dayText } from '@/utils/dateText';

/** Stays under History's list, however far that is scrolled, until it is answered. */
export function UndoDeletion(): ReactElement | null {
  const deletion = useLocalQuery(['history', 'deletion'], ['history', 'device'], (db) =>
    db.read(readDeletion),
  ).data;
  const undo = useLocalMutation(undoDeletion);
  const forget = useLocalMutation(forgetDeletion);
  const marginBottom = use(TabBarHeight);
  if (!deletion) return null;
  const { session, movedTargets } = deletion;
  return (
    <View style={[styles.foot, { marginBottom }]}>
      <ScrollView tabIndex={0}>
        <SaveFailure error={undo.error ?? forget.error} />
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
        <Button small kind="tinted" icon="rotate-ccw" label="Undo" onPress={() => undo.mutate()} />
        <Button small kind="quiet" label="OK" onPress={() => forget.mutate()} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { maxHeight: '45%', gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
