import { describe, expect, it } from 'vitest';
import { alertsAbout, propose, spend } from '../../test/expenses';
import { sharedAgency } from '../../test/shared-agency';

const agency = sharedAgency();

describe.each([
  ['an expense', async () => `/expenses/${(await spend(agency.staff)).id}`],
  ['a meeting item', async () => `/items/${(await propose(agency.staff, [agency.client])).id}`],
])('%s', (_kind, pendingPath) => {
  it('keeps who decided, when and why, until a manager resets it', async () => {
    const { manager, staff } = agency;
    const path = await pendingPath();
    const rejected = await manager.act(`${path}/reject`, { reason: ' Not this month ' });
    expect(rejected).toMatchObject({
      status: 'rejected',
      decided_by: manager.id,
      decider: { name: manager.name },
      decided_at: expect.stringMatching(/Z$/),
      reason: 'Not this month',
      can: { approve: false, reject: false, reset: true },
    });
    expect((await staff.post(`${path}/reset`)).status).toBe(403);

    const reset = await manager.act(`${path}/reset`);
    expect(reset).toMatchObject({ status: 'pending', decider: null, reason: null });
    expect(await manager.act(`${path}/reset`)).toEqual(reset);
    expect((await manager.act(`${path}/approve`, { reason: '' })).reason).toBeNull();
  });

  it('names who came first, also for the same verdict and in Arabic', async () => {
    const { admin, manager } = agency;
    const path = await pendingPath();
    await manager.act(`${path}/approve`);
    for (const verdict of ['approve', 'reject']) {
      expect(await admin.post(`${path}/${verdict}`, { version: 1 })).toMatchObject({
        status: 409,
        body: { code: 'already_decided', message: 'Already approved by Dana Adel.' },
      });
    }
    const { body } = await admin.post(`${path}/reject`, {}, { 'accept-language': 'ar' });
    expect(body.message).toBe('سبق الاعتماد بواسطة \u2068Dana Adel\u2069.');
  });

  it('gives one of two simultaneous decisions the win', async () => {
    const { admin, manager } = agency;
    for (let round = 0; round < 8; round++) {
      const path = await pendingPath();
      const answers = await Promise.all([
        admin.post(`${path}/approve`),
        manager.post(`${path}/${round % 2 ? 'approve' : 'reject'}`),
      ]);
      const [winner, loser] = answers.sort((a, b) => a.status - b.status);
      expect([winner.status, loser.status]).toEqual([200, 409]);
      const { status, decider } = winner.body;
      expect(loser.body.message).toBe(`Already ${status} by ${decider.name}.`);
      expect(await admin.read(path)).toMatchObject({ status, decider });
    }
  });
});

it('alerts an expense’s creator once of a contested decision', async () => {
  const { admin, manager, staff } = agency;
  const expense = await spend(staff);
  await Promise.all([admin, manager].map((each) => each.post(`/expenses/${expense.id}/approve`)));
  expect(await alertsAbout(staff, expense)).toEqual([expect.stringContaining('approved your')]);
});

it('lists what each person may decide in one inbox, oldest first', async () => {
  const { manager, staff } = agency;
  const participant = await agency.hire('staff');
  const first = await spend(participant);
  const item = await propose(staff, [participant]);
  const decided = await spend(staff);
  const last = await spend(staff);
  await manager.act(`/expenses/${decided.id}/approve`);

  const idsIn = async (caller, query = '') =>
    (await caller.list(`/approvals${query}`, 2)).map(({ id }) => id);
  expect((await idsIn(manager)).slice(-3)).toEqual([first.id, item.id, last.id]);
  expect((await idsIn(manager, '?kind=expense')).slice(-2)).toEqual([first.id, last.id]);
  expect(await idsIn(participant)).toEqual([item.id]);
});
