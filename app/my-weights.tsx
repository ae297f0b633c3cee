import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditScreen } from '@/components/plan/EditScreen';
import { RackEditor } from '@/components/weights/RackEditor';
import { UnreadNote } from '@/components/weights/UnreadNote';
import { useRackForm } from '@/components/weights/useRackForm';
import { useChangePreferences, useTraining } from '@/hooks/training';

export default function MyWeights(): ReactElement {
  const { place } = useLocalSearchParams<{ place?: string }>();
  const { profile, preferences } = useTraining();
  const form = useRackForm(preferences, place === 'gym' ? 'gym' : 'home');
  const saving = useChangePreferences();

  function save(): void {
    const racks = form.submit(profile);
    if (racks) saving.mutate({ racks: { gym: null, home: null, ...racks } });
  }

  return (
    <EditScreen
      title="My weights"
      isChanged={form.isChanged}
      saving={saving}
      onSave={save}
      problem={<UnreadNote part={form.unread} />}
    >
      <RackEditor form={form} inputs={profile} />
    </EditScreen>
  );
}
