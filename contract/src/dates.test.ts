import { expect, it } from 'vitest';
import { addDays, dueGroupOf, dueRanges } from './dates';

it('puts each due date in the group whose filter finds it', () => {
  const today = '2028-02-25';
  for (let days = -3; days <= 12; days++) {
    const due = addDays(today, days);
    const { due_from = '0', due_before = '9' } = dueRanges(today)[dueGroupOf(due, today)];
    expect(due >= due_from && due < due_before, due).toBe(true);
  }
  expect([7, 8].map((days) => dueGroupOf(addDays(today, days), today))).toEqual(['week', 'later']);
});
