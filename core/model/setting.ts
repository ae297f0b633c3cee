import * as z from 'zod/mini';

type Values = Readonly<Record<string, z.ZodMiniType>>;

/** One named value. Each is a record of its own, so two phones that change different ones keep both. */
export type Setting<V extends Values> = {
  [Id in keyof V & string]: { readonly id: Id; readonly value: z.infer<V[Id]> };
}[keyof V & string];

export function settingSchema<V extends Values>(values: V): z.ZodMiniType<Setting<V>> {
  const kinds = Object.entries(values).map(([id, value]) => z.object({ id: z.literal(id), value }));
  return z.discriminatedUnion('id', kinds as [(typeof kinds)[number]]) as z.ZodMiniType as z.ZodMiniType<
    Setting<V>
  >;
}

export function valuesOf<V extends Values>(
  settings: readonly Setting<V>[],
): { [Id in keyof V]?: z.infer<V[Id]> } {
  return Object.fromEntries(settings.map(({ id, value }) => [id, value])) as ReturnType<typeof valuesOf<V>>;
}

/** Leaves out the values that are undefined. */
export function settingsOf<V extends Values>(values: { [Id in keyof V]?: z.infer<V[Id]> }): Setting<V>[] {
  return Object.entries(values).flatMap(([id, value]) =>
    value === undefined ? [] : [{ id, value } as Setting<V>],
  );
}
