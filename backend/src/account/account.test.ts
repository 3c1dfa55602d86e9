import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { sharedAgency } from '../../test/shared-agency';

const agency = sharedAgency();

async function invite() {
  const email = `${randomUUID()}@example.com`;
  return agency.admin.create('/users', { email, name: 'Huda', role: 'staff' });
}

const requestCode = (email) => agency.guest.post('/auth/code', { email });
const verify = (email, code = '123456') => agency.guest.post('/auth/verify', { email, code });

const ageCodes = (email, by) =>
  agency.sql('update sign_in_codes set created_at = created_at - $2::interval where email = $1', [
    email,
    by,
  ]);

async function codeMailsTo(email) {
  const { mails } = await agency.guest.read('/demo/outbox');
  return mails.filter(({ to, text }) => to === email && text.includes('123456'));
}

it('signs in whatever the address’s case and the code’s digits, once', async () => {
  const { id, email } = await invite();
  await requestCode(` ${email.toUpperCase()} `);
  const answers = await Promise.all([verify(email, '١٢٣ ٤٥٦'), verify(email.toUpperCase())]);
  const [first, second] = answers.sort((a, b) => a.status - b.status);
  expect(first.body.user).toMatchObject({ id, email, role: 'staff', theme: 'system' });
  expect([second.status, second.body.message]).toEqual([401, 'Code invalid or expired']);
});

it('reads a code out of pasted text, and never joins a name onto an address', async () => {
  const { email } = await invite();
  await requestCode(`\u200f${email}\u200e `);
  expect((await verify(email, 'Your code is 123-456.')).status).toBe(200);
  const pasted = { email: 'Huda huda@example.com', name: 'Huda', role: 'staff' };
  expect((await agency.admin.post('/users', pasted)).body.fields).toEqual({
    email: 'Enter a valid email address.',
  });
});

it('answers unknown and deactivated addresses like invited ones, and mails them nothing', async () => {
  const [invited, former] = [await invite(), await invite()];
  await agency.admin.edit(`/users/${former.id}`, { active: false });
  for (const email of ['stranger@example.com', former.email, invited.email]) {
    expect((await requestCode(email)).status).toBe(204);
  }
  await vi.waitFor(async () => expect(await codeMailsTo(invited.email)).toHaveLength(1), 10_000);

  const wrong = await verify(invited.email, '000000');
  for (const email of ['stranger@example.com', former.email]) {
    expect(await codeMailsTo(email)).toEqual([]);
    expect(await verify(email)).toMatchObject({ status: 401, body: wrong.body });
  }
});

it.each([
  ['9 minutes', 200],
  ['10 minutes 1 second', 401],
])('answers a code that is %s old with %i', async (age, status) => {
  const { email } = await invite();
  await requestCode(email);
  await ageCodes(email, age);
  expect((await verify(email)).status).toBe(status);
});

it.each([
  [4, 200],
  [5, 401],
])('after %i wrong tries answers the right code with %i', async (tries, status) => {
  const { email } = await invite();
  await requestCode(email);
  await Promise.all(Array.from({ length: tries }, () => verify(email, '654321')));
  expect((await verify(email)).status).toBe(status);
});

it('gives an address five codes in 15 minutes, invited or not', async () => {
  for (const email of [(await invite()).email, 'nobody@example.com']) {
    const answers = await Promise.all(Array.from({ length: 6 }, () => requestCode(email)));
    expect(answers.map(({ status }) => status).sort()).toEqual([204, 204, 204, 204, 204, 429]);
    await ageCodes(email, '14 minutes');
    expect((await requestCode(email)).status).toBe(429);
    await ageCodes(email, '1 minute');
    expect((await requestCode(email)).status).toBe(204);
  }
});

it('lets a whole office sign in from one IP address', async () => {
  const people = await Promise.all(Array.from({ length: 60 }, () => agency.hire('staff')));
  expect(new Set(people.map(({ token }) => token)).size).toBe(60);
});

it('stores no code and no token', async () => {
  const { token, email } = await agency.hire('staff');
  const rows = await agency.sql(
    `select s.*, c.* from users u join sessions s on s.user_id = u.id
      join sign_in_codes c on c.email = u.email where u.email = $1`,
    [email],
  );
  expect(rows).toHaveLength(1);
  expect(Object.values(rows[0])).not.toContain('123456');
  expect(JSON.stringify(rows)).not.toContain(token);
});

it('keeps a token for 30 days from its last use', async () => {
  const person = await agency.hire('staff');
  async function statusAfter(idle) {
    await agency.sql(
      'update sessions set last_used_at = last_used_at - $2::interval where user_id = $1',
      [person.id, idle],
    );
    return (await person.get('/me')).status;
  }
  expect(await statusAfter('29 days')).toBe(200);
  expect(await statusAfter('29 days')).toBe(200);
  expect(await statusAfter('30 days 1 minute')).toBe(401);
});

it('ends only the session that signs out', async () => {
  const phone = await agency.hire('staff');
  const laptop = await phone.signIn(phone.email);
  expect((await phone.post('/auth/sign-out')).status).toBe(204);
  expect((await phone.get('/me')).status).toBe(401);
  expect((await laptop.get('/me')).status).toBe(200);
});

it('keeps language and theme for a new device and for mail, and no role of one’s own', async () => {
  const person = await agency.hire('staff');
  await person.edit('/me', { locale: 'ar', role: 'admin' });
  await person.edit('/me', { theme: 'dark' });
  const again = await person.signIn(person.email);
  expect(again).toMatchObject({ locale: 'ar', theme: 'dark', role: 'staff' });
  await vi.waitFor(async () => {
    expect((await codeMailsTo(person.email))[1].subject).toBe('رمز الدخول إلى ديوان');
  }, 10_000);

  const refused = await agency.guest.get('/me', { 'accept-language': 'ar-KW,en;q=0.8' });
  expect(refused.body).toEqual({ code: 'signed_out', message: 'يُرجى تسجيل الدخول مجددًا.' });
});

it('gives a push token to whoever last registered it', async () => {
  const { manager, staff } = agency;
  const register = async (person) =>
    (await person.call('PUT', '/devices', { push_token: 'shared-phone', platform: 'ios' })).body;
  const { id } = await register(manager);
  expect(await register(staff)).toMatchObject({ id, user_id: staff.id });
  expect(await agency.sql('select user_id from devices')).toEqual([{ user_id: staff.id }]);
});
