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

/** A checklist for each place that the user trains at. */
export function KitPicker({ location, equipment, onChange }: KitPickerProps): ReactElement[] {
  const pill = useCramped() ? styles.whole : styles.half;
  return placesOf(location).map((place) => {
    const kit = equipment[place];
    const title = `${PLACE_LABELS[place]} equipment`;
    const set = (items: Equipment[]): void => onChange({ ...equipment, [place]: items });
    return (
      <Section key={place} title={title}>
        <Wrap role="group" aria-label={title}>
          {EQUIPMENT.map((item) => (
            <TogglePill
              key={item}
              label={EQUIPMENT_LABELS[item]}
              checked={kit.includes(item)}
              onPress={() => set(toggled(kit, item))}
              style={pill}
            />
          ))}
          <TogglePill
            label="Bodyweight only"
            checked={kit.length === 0}
            onPress={() => set([])}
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
  });
}

const styles = StyleSheet.create({
  half: { flexBasis: '45%', flexGrow: 1 },
  whole: { flexBasis: '100%' },
});
