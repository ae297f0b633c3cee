/** `Promise.all` for reads. After a failure it waits for the rest, so that none outlives its turn at the database. */
export async function sideBySide<Reads extends readonly unknown[] | []>(
  reads: Reads,
): Promise<{ -readonly [Index in keyof Reads]: Awaited<Reads[Index]> }> {
  await Promise.allSettled(reads);
  return Promise.all(reads);
}
