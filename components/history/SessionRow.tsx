import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { PLACE_LABELS } from '@/constants/planWording';
import { space } from '@/constants/theme';
import type { Units } from '@/core/model/vocabulary';
import type { ListedSession } from '@/services/history/sessions';
import { useCramped } from '@/utils/cramped';
import { dayText } from '@/utils/dateText';
import { repsAndTime, workText } from '@/utils/workText';

import { outcomeOf } from './outcome';

interface SessionRowProps {
  readonly session: ListedSession;
  readonly units: Units;
  readonly onOpen: (sessionId: string) => void;
}

export function SessionRow({ session, units, onOpen }: SessionRowProps): ReactElement {
  const cramped = useCramped();
  const { name } = session;
  const day = dayText(session.startedAt);
  const place = PLACE_LABELS[session.place];
  const work = workText(session, units);
  // A hold may carry a weight, so time alone is not called bodyweight.
  const kind = session.bodyweightReps > 0 ? 'Bodyweight: ' : '';
  const bodyweight =
    session.bodyweightSets > 0 ? kind + repsAndTime(session.bodyweightReps, session.heldSec).join(' · ') : '';
  const outcome = outcomeOf(session);
  return (
    <Tap
      aria-label={[name, day, place, work, bodyweight, outcome.label].filter(Boolean).join(', ')}
      onPress={() => onOpen(session.id)}
    >
      <Card style={[styles.card, !cramped && styles.across]}>
        <View style={[styles.words, !cramped && styles.lead]}>
          <AppText as="button">{name}</AppText>
          <AppText as="caption" tone="muted">
            {[day, place, session.focus].filter(Boolean).join(' · ')}
          </AppText>
          {bodyweight !== '' && (
            <AppText as="caption" tone="muted">
              {bodyweight}
            </AppText>
          )}
        </View>
        <View style={[styles.words, !cramped && styles.figures]}>
          <AppText as="row">{work}</AppText>
          <AppText as="tag" tone={outcome.tone}>
            {outcome.label}
          </AppText>
        </View>
        {!cramped && <Icon name="chevron-right" size={18} tone="muted" />}
      </Card>
    </Tap>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.lg, paddingVertical: 14, gap: space.sm },
  across: { flexDirection: 'row', alignItems: 'center' },
  words: { gap: 2 },
  lead: { flex: 1 },
  figures: { alignItems: 'flex-end' },
});
