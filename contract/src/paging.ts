import * as z from 'zod';
import { limits } from './limits';

export const pageQuery = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(limits.largestPage).default(limits.pageSize),
});
export type PageQuery = z.output<typeof pageQuery>;

export const pageOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next_cursor: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), next_cursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}
