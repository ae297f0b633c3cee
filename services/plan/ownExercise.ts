import type { OwnExercise } from '@/core/model/ownExercise';
import type { DeviceDb } from '@/db/database';

/** Without an id it is a new exercise. */
export type OwnExerciseInput = Omit<OwnExercise, 'id'> & { readonly id?: string };

export function saveOwnExercise(db: DeviceDb, input: OwnExerciseInput): Promise<OwnExercise> {
  const own = { ...input, id: input.id ?? `own-${db.newId()}` };
  return db.write(async (tx) => {
    await tx.save('ownExercise', [own]);
    return own;
  });
}
