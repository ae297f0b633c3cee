import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import { TogglePill } from '@/components/ui/TogglePill';
import { Wrap } from '@/components/ui/Wrap';
import { EQUIPMENT_LABELS, PLACE_LABELS } from '@/constants/planWording';
import type { PlanInputs } from '@/core/model/profile';
import { EQUIPMENT, placesOf, type Equipment } from '@/core/model/vocabulary';
import { toggled } from '@/core/plan/equipment';
import { useCramped } from '@/utils/cramped';

interface KitPickerProps extends Pick<PlanInputs, 'location' | 'equipment'> {
  readonly onChange: (equipment: PlanInputs['equipment']) => void;
}

interface KitChecklistProps {
  readonly title: string;
  readonly kit: readonly Equipment[];
  readonly onChange: (kit: Equipment[]) => void;
}

export function KitChecklist({ title, kit, onChange }: KitChecklistProps): ReactElement {
  const pill = useCramped() ? styles.whole : styles.half;
  return (
    <Section title={title}>
      <Wrap role="group" aria-label={title}>
        {EQUIPMENT.map((item) => (
          <TogglePill
            key={item}
            label={EQUIPMENT_LABELS[item]}
            checked={kit.includes(item)}
            onPress={() => onChange(toggled(kit, item))}
            style={pill}
          />
        ))}
        <TogglePill
          label="Bodyweight only"
          checked={kit.length === 0}
          onPress={() => onChange([])}
          style={pill}
        />
      </Wrap>
      {kit.includes('barbell') && (
        <AppText as="caption" tone="muted">
          Barbell lifts assume plates and a rack with safety bars.
        </AppText>
      )}
    </Section>
  );
}

/** A checklist for each place that the user trains at. Home leads, since only the gym's starts filled in. */
export function KitPicker({ location, equipment, onChange }: KitPickerProps): ReactElement[] {
  return [...placesOf(location)]
    .reverse()
    .map((place) => (
      <KitChecklist
        key={place}
        title={`${PLACE_LABELS[place]} equipment`}
        kit={equipment[place]}
        onChange={(kit) => onChange({ ...equipment, [place]: kit })}
      />
    ));
}

const styles = StyleSheet.create({
  half: { flexBasis: '45%', flexGrow: 1 },
  whole: { flexBasis: '100%' },
});
