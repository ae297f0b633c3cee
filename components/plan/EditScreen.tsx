import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { SaveFailure } from '@/components/ui/SaveFailure';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { goBack } from '@/utils/goBack';

interface EditScreenProps {
  readonly title: string;
  readonly isChanged: boolean;
  readonly saving: { readonly isPending: boolean; readonly isSuccess: boolean; readonly error: Error | null };
  readonly onSave: () => void;
  /** Why Save did nothing, shown beside it. */
  readonly problem?: ReactNode;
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
  children,
}: EditScreenProps): ReactElement {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  const stay = (): void => setLeaving(undefined);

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
    <Screen header={<TopBar title={title} onBack={goBack} />} footer={footer}>
      {children}
      {leaving && (
        <Dialog
          icon="edit-3"
          tone="notice"
          title="Leave without saving?"
          text="Your changes here are not saved yet."
          onClose={stay}
        >
          <ButtonRow>
            <Button small kind="quiet" label="Leave" onPress={() => navigation.dispatch(leaving)} />
            <Button small label="Keep editing" onPress={stay} />
          </ButtonRow>
        </Dialog>
      )}
    </Screen>
  );
}
