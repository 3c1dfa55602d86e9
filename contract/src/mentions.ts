import * as z from 'zod';

/** How one record names a person. Only employees learn that someone is deactivated. */
export const person = z.object({
  id: z.string(),
  name: z.string(),
  deactivated: z.boolean().optional(),
});
export type Person = z.infer<typeof person>;

/** How one record names its project; null without one, or when the reader may not see it. */
export const projectLabel = z.object({ id: z.string(), name: z.string() });
export type ProjectLabel = z.infer<typeof projectLabel>;

/** The actions that the caller may take on a record. */
export const abilities = <const Action extends string>(
  ...actions: Action[]
): z.ZodObject<Record<Action, z.ZodBoolean>> =>
  z.object(
    Object.fromEntries(actions.map((action) => [action, z.boolean()])) as Record<
      Action,
      z.ZodBoolean
    >,
  );
