import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { amount } from './amounts';
import { budgetUse, fromFils, groupThousands, toFils } from './money';
import { describeIssue } from './problems';

const read = (typed) => {
  const result = amount('0.000').safeParse(typed, { error: (issue) => describeIssue(issue, 'en') });
  return result.success ? result.data : result.error.issues[0].message;
};

describe('an amount as typed', () => {
  it.each([
    ['150', '150.000'],
    ['12.345', '12.345'],
    ['.5', '0.500'],
    ['١٢٫٥٠٠', '12.500'],
    ['۱۲٫۵', '12.500'],
    ['١٬٢٥٠٫٥', '1250.500'],
    ['٥٬٠٠٠', '5000.000'],
    ['\u200f1 250.5\u200e', '1250.500'],
    ['1,250.500', '1250.500'],
    ['1,250,000', '1250000.000'],
    ['12,5', '12.500'],
    ['0,500', '0.500'],
    ['KWD 12.500', '12.500'],
    ['12.500 د.ك', '12.500'],
  ])('reads %s as %s', (typed, meant) => expect(read(typed)).toBe(meant));

  it.each([
    ['', 'This is required.'],
    ['12.3456', 'Use at most 3 decimals.'],
    ['5,000', '5,000 could mean 5.000 or 5000. Type one of those.'],
    ['1,25.5', 'Enter an amount, such as 12.500.'],
    ['12 50', 'Enter an amount, such as 12.500.'],
    ['١ ٢', 'Enter an amount, such as 12.500.'],
    ['1e3', 'Enter an amount, such as 12.500.'],
    ['.', 'Enter an amount, such as 12.500.'],
    ['-1', 'Enter an amount from 0.000 to 999,999,999.999.'],
    ['1000000000', 'Enter an amount from 0.000 to 999,999,999.999.'],
  ])('refuses "%s"', (typed, message) => expect(read(typed)).toBe(message));

  it('reads back whatever the app shows', () => {
    fc.assert(
      fc.property(fc.bigInt(0n, 999_999_999_999n), (fils) => {
        expect(toFils(read(groupThousands(fromFils(fils))))).toBe(fils);
      }),
      { seed: 1 },
    );
  });
});

it.each([
  ['1000.000', '799.999', 80, 'fine'],
  ['1000.000', '800.000', 80, 'near'],
  ['1000.000', '1000.000', 100, 'near'],
  ['1000.000', '1000.001', 100, 'over'],
  ['0.000', '0.000', null, 'fine'],
  ['0.000', '0.001', null, 'over'],
])('judges a budget of %s with %s spent on the exact amounts', (budget, spent, percent, level) => {
  expect(budgetUse(budget, spent)).toEqual({ percent, level });
});
