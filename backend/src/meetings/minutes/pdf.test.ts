import { expect, it } from 'vitest';
import { addItem, organize } from '../../../test/meetings';
import { pdfPages } from '../../../test/pdf-text';
import { sharedAgency } from '../../../test/shared-agency';

const agency = sharedAgency();

async function pagesFor(person, meeting, locale = 'en') {
  const path = `/meetings/${meeting.id}/minutes`;
  const { body, headers } = await person.get(path, { 'accept-language': locale });
  expect(headers.get('content-type')).toBe('application/pdf');
  return pdfPages(body);
}

it('prints the meeting in Kuwait time, markup as typed, and no address', async () => {
  const { manager, staff, client } = agency;
  const project = await agency.project([client]);
  const meeting = await organize(manager, [staff, client], {
    title: '= Launch *plan*',
    held_at: '2027-01-05T21:30:00Z',
    project_id: project.id,
    guest_emails: ['press@example.org'],
  });
  const text = '#panic("x") *bold* $a^2$ <b>hi</b> `raw` \\ ] // note';
  const item = await addItem(client, meeting, { text, owner_id: staff.id });
  await client.act(`/items/${item.id}/reject`, { reason: 'Too _late_' });
  expect((await pagesFor(client, meeting))[0]).toContain('Draft minutes');
  await manager.act(`/meetings/${meeting.id}/finalize`);

  const [page] = await pagesFor(client, meeting);
  const expected = [
    meeting.title,
    '6 January 2027, 00:30',
    project.name,
    `${manager.name}, ${client.name}, ${staff.name}`,
    text,
    `Rejected · ${client.name}`,
    `Owner: ${staff.name}`,
    'Reason: Too _late_',
  ];
  for (const part of expected) expect(page).toContain(part);
  expect(page).not.toMatch(/@|Draft/);
  // A participant from outside the project does not learn its name in the app either.
  expect((await pagesFor(staff, meeting))[0]).not.toContain(project.name);
});

it('runs Arabic and English over several pages and loses nothing', async () => {
  const { manager } = agency;
  const meeting = await organize(manager, [], { title: 'مراجعة الحملة 🎉' });
  const texts = [
    `${'نصٌّ طويل with English words '.repeat(300)}LongEnd`,
    `${'w'.repeat(300)}Z`,
    'اتصل على +965 5555 1234\u0007',
    ...Array.from({ length: 20 }, (_, n) => `بند Point${n}x`),
  ];
  for (const text of texts) await addItem(manager, meeting, { text });

  const pages = await pagesFor(manager, meeting, 'ar');
  const whole = pages.join('').replaceAll('\n', '');
  expect(pages.length).toBeGreaterThan(3);
  for (const part of ['LongEnd', texts[1], '+965 5555 1234']) expect(whole).toContain(part);
  expect(whole.match(/Point\d+x/g)).toHaveLength(20);
  expect(whole).not.toContain('Participants');
});
