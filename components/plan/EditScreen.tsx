import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { SaveFailure } from '@/components/ui/SaveFailure';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { goBack } from '@/utils/goBack';

import { LeaveQuestion } from './LeaveQuestion';

interface EditScreenProps {
  readonly title: string;
  readonly isChanged: boolean;
  readonly saving: { readonly isPending: boolean; readonly isSuccess: boolean; readonly error: Error | null };
  readonly onSave: () => void;
  /** Why Save did nothing, shown beside it. */
  readonly problem?: ReactNode;
  /** Stays in view under the title. */
  readonly pinned?: ReactNode;
  readonly children: ReactNode;
}

/** A form with Save at its foot. It closes once saved, and asks before going back drops a change.
 * A browser's own back button cannot be held. */
export function EditScreen({
  title,
  isChanged,
  saving,
  onSave,
  problem,
  pinned,
  children,
}: EditScreenProps): ReactElement {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();

  usePreventRemove(isChanged && !saving.isSuccess, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (saving.isSuccess) goBack();
  }, [saving.isSuccess]);

  const footer = (
    <>
      {problem}
      <SaveFailure error={saving.error} />
      <Button
        label="Save"
        disabled={!isChanged}
        busy={saving.isPending || saving.isSuccess}
        onPress={onSave}
      />
    </>
  );
  return (
    <Screen
      header={
        <>
          <TopBar title={title} onBack={goBack} />
          {pinned}
        </>
      }
      footer={footer}
    >
      {children}
      {leaving && (
        <LeaveQuestion onLeave={() => navigation.dispatch(leaving)} onStay={() => setLeaving(undefined)} />
      )}
    </Screen>
  );
}
