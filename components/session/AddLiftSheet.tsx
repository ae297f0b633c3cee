import type { ReactElement } from 'react';

import { LibrarySheet } from '@/components/library/LibrarySheet';
import { addLift } from '@/core/session/addLift';
import { placeNow } from '@/core/session/place';
import { useSessionActions, useSessionState } from '@/hooks/session';

import type { OverlayProps } from './SessionOverlays';

export function AddLiftSheet({ open, onChange }: OverlayProps): ReactElement {
  const { edit } = useSessionActions();
  const saveError = useSessionState((state) => state.saveError);
  const close = (): void => onChange(undefined);
  const add = (exerciseId: string): Promise<boolean> =>
    edit((held, { newId }, state) => addLift(state, held, exerciseId, newId()));
  return (
    <LibrarySheet
      place={placeNow(open)}
      allowsAny
      error={saveError}
      onPick={({ id }) => void add(id).then((saved) => saved && close())}
      onClose={close}
    />
  );
}
