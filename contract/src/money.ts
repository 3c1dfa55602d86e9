// An amount is a string of Kuwaiti dinars with exactly three decimals, and never a float.

export const toFils = (amount: string): bigint => BigInt(amount.replace('.', ''));

export function fromFils(fils: bigint): string {
  const digits = (fils < 0n ? -fils : fils).toString().padStart(4, '0');
  return `${fils < 0n ? '-' : ''}${digits.slice(0, -3)}.${digits.slice(-3)}`;
}

/** "1250.500" as "1,250.500". */
export const groupThousands = (amount: string): string => amount.replace(/\B(?=(\d{3})+\.)/g, ',');

export interface BudgetUse {
  /** Null for a zero budget. */
  percent: number | null;
  level: 'fine' | 'near' | 'over';
}

export function budgetUse(budget: string, spent: string): BudgetUse {
  const [whole, used] = [toFils(budget), toFils(spent)];
  const near = whole > 0n && used * 5n >= whole * 4n;
  return {
    percent: whole === 0n ? null : Number((used * 200n + whole) / (whole * 2n)),
    level: used > whole ? 'over' : near ? 'near' : 'fine',
  };
}
