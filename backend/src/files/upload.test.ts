import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm, utimes, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { sharedAgency } from '../../test/shared-agency';
import { samplePdf, samplePng, upload, uploadForm } from '../../test/uploads';
import { sweepJob } from './sweep';

const agency = sharedAgency({ LOG_LEVEL: 'silent' });
const MB = 1024 * 1024;
const library = (file) => upload(agency.staff, { owner_type: 'none', ...file });
const pdfOf = (size) => Buffer.concat([samplePdf()], size);
const folder = (...names) => join(agency.server.services.settings.dataDir, 'files', ...names);

/** The keys on disk, finished or not, and those that rows name. */
async function holdings() {
  const paths = await readdir(folder(), { recursive: true });
  const rows = await agency.sql('select storage_key from files');
  return {
    disk: paths.flatMap((path) => /^\w+\/([\w-]{36})$/.exec(path)?.[1] ?? []).sort(),
    rows: rows.map((row) => row.storage_key).sort(),
  };
}

async function expectNoStrays() {
  const { disk, rows } = await holdings();
  expect(disk).toEqual(rows);
}

async function expectNoStraysAfterADay() {
  await agency.sql("update pgboss.job set start_after = now() where name = 'unused-folder'");
  await vi.waitFor(expectNoStrays, 30_000);
}

/** A stored ZIP entry's local header, which is all that tells a type. */
function zipEntry(name, content) {
  const header = Buffer.alloc(30);
  header.writeUInt32LE(0x04034b50);
  [18, 22].forEach((offset) => header.writeUInt32LE(content.length, offset));
  header.writeUInt16LE(name.length, 26);
  return Buffer.concat([header, Buffer.from(name + content)]);
}

const wordType = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';
const docx = zipEntry('[Content_Types].xml', `<Override ContentType="${wordType}.main+xml"/>`);
const oldOffice = Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex')], 512);

test('a file comes back whole, under its own name, as a download', async () => {
  const [name, bytes] = ['عرض السعر <b> 100%.pdf', samplePdf(['Offer'], 2 * MB)];
  const { status, body } = await library({ name, bytes });
  expect(status).toBe(201);
  expect(body).toMatchObject({ name, mime: 'application/pdf', size_bytes: bytes.length });

  const answer = await agency.manager.get(`/files/${body.id}/content`);
  expect(answer.body.equals(bytes)).toBe(true);
  expect(Object.fromEntries(answer.headers)).toMatchObject({
    'content-type': 'application/pdf',
    'content-length': String(bytes.length),
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
  const [, encoded] = /^attachment;.*filename\*=UTF-8''(.+)/.exec(
    answer.headers.get('content-disposition'),
  );
  expect(decodeURIComponent(encoded)).toBe(name);
  expect((await agency.manager.get(`/files/${body.id}/thumbnail`)).status).toBe(404);
});

test('a name cannot break a header or disguise its ending, and may follow the file', async () => {
  const form = uploadForm({});
  form.append('name', '"a"\r\nb\u202efdp.png');
  form.append('owner_type', 'none');
  const file = await agency.staff.create('/files', form);
  expect(file.name).toBe('"a" b_fdp.png');
  expect((await agency.staff.get(`/files/${file.id}/content`)).status).toBe(200);
});

test.each([
  ['notes.txt', samplePng, 'image/png'],
  ['brief.docx', docx, wordType],
  ['BUDGET.XLS', oldOffice, 'application/vnd.ms-excel'],
  ['show.pps', oldOffice, 'application/vnd.ms-powerpoint'],
  ['kit.zip', zipEntry('logo.svg', '<svg/>'), 'application/zip'],
])('%s takes its type from its content', async (name, bytes, mime) => {
  expect((await library({ name, bytes })).body.mime).toBe(mime);
});

test.each([
  ['logo.png', '<svg xmlns="http://www.w3.org/2000/svg"><script>alert(1)</script></svg>'],
  ['logo.svg', '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg"/>'],
  ['offer.pdf', '<!doctype html><html></html>'],
  ['setup.msi', oldOffice],
  ['setup.zip', Buffer.concat([Buffer.from('MZ')], 512)],
])('%s is refused, with the allowed types', async (name, bytes) => {
  const { status, body } = await library({ name, bytes });
  expect(status).toBe(415);
  expect(body.message).toMatch(/image.*PDF.*Office.*ZIP/);
  await expectNoStrays();
});

test('25 MB is taken, and one byte more is refused and leaves nothing', async () => {
  expect((await library({ bytes: pdfOf(25 * MB) })).body.size_bytes).toBe(25 * MB);
  for (const size of [25 * MB + 1, 30 * MB]) {
    const { status, body } = await library({ bytes: pdfOf(size) });
    expect([status, body.message]).toEqual([413, 'File too large (max 25 MB)']);
  }
  await expectNoStrays();
});

/** An upload of unstated length that is never ended. */
function openUpload(bytes) {
  const sending = request(`${agency.url}/files`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${agency.staff.token}`,
      'content-type': 'multipart/form-data; boundary=edge',
    },
  });
  sending.on('error', () => {});
  sending.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n');
  sending.write(bytes);
  return sending;
}

test('an endless upload is refused as soon as it passes the limit', async () => {
  const sending = openUpload(pdfOf(26 * MB));
  const answer = await new Promise((resolve) => sending.on('response', resolve));
  sending.destroy();
  expect(answer.statusCode).toBe(413);
  await expectNoStrays();
});

test('an upload that breaks off leaves nothing', async () => {
  const sending = openUpload(pdfOf(MB));
  await vi.waitFor(async () => expect(await readdir(folder('incoming'))).toHaveLength(1), 10_000);
  sending.destroy();
  await vi.waitFor(expectNoStrays, 10_000);
});

test('a malformed upload names its field', async () => {
  const two = uploadForm({ owner_type: 'none' });
  two.append('file', new Blob([samplePng]), 'second.png');
  const fileless = new FormData();
  fileless.append('owner_type', 'none');
  const cases = [
    [two, 'file'],
    [fileless, 'file'],
    [{ owner_type: 'none' }, 'file'],
    [uploadForm({ owner_type: 'none', bytes: '' }), 'file'],
    [uploadForm({ owner_type: 'shelf' }), 'owner_type'],
    [uploadForm({ owner_type: 'project' }), 'owner_id'],
    [uploadForm({ owner_type: 'expense', owner_id: '7' }), 'owner_id'],
    [uploadForm({ owner_type: 'none', name: `${'n'.repeat(256)}.png` }), 'name'],
  ];
  for (const [form, field] of cases) {
    const { status, body } = await agency.staff.post('/files', form);
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  }
  await expectNoStrays();
});

test('a repeated id gives the first file, and nobody else can take it', async () => {
  const id = randomUUID();
  const [first, second] = await Promise.all([library({ id }), library({ id })]);
  expect(second).toMatchObject({ status: 201, body: first.body });
  expect((await upload(agency.manager, { id, owner_type: 'none' })).status).toBe(422);
  expect(await agency.staff.read(`/files/${id}/content`)).toEqual(samplePng);
  await expectNoStraysAfterADay();
});

test('a file that was stored but never got its row is removed a day later', async () => {
  await agency.sql("alter table files add constraint breaks check (name <> 'doomed.png')");
  expect((await library({ name: 'doomed.png' })).status).toBe(500);
  const { disk, rows } = await holdings();
  expect(disk).toHaveLength(rows.length + 1);
  await expectNoStraysAfterADay();
});

test('storage that refuses a write gives a clear error and no record', async () => {
  await library({});
  const before = await holdings();
  await rename(folder(), `${folder()}.aside`);
  const expectRefusal = async () => {
    const { status, body } = await library({ bytes: pdfOf(2 * MB) });
    expect([status, body.code]).toEqual([507, 'storage_failed']);
    expect(body.message).toMatch(/^The server could not store the file/);
    await rm(folder(), { recursive: true });
  };

  // A plain file where a folder belongs refuses writes, even root's: first at the start…
  await writeFile(folder(), '');
  await expectRefusal();
  // …and then at the last step, when the whole file has arrived.
  await mkdir(folder());
  for (let shelf = 0; shelf < 256; shelf++) {
    await writeFile(folder(shelf.toString(16).padStart(2, '0')), '');
  }
  await expectRefusal();

  await rename(`${folder()}.aside`, folder());
  expect(await holdings()).toEqual(before);
  expect((await library({})).status).toBe(201);
});

test('the sweep takes only old unclaimed attachments and old strays', async () => {
  const { manager } = agency;
  const project = await agency.project();
  const task = await manager.create('/tasks', { title: 'Proofs', assignee_ids: [manager.id] });
  const send = async (owner_type, owner_id) =>
    (await upload(manager, { owner_type, owner_id })).body.id;
  const [old, recent, claimed] = await Promise.all([1, 2, 3].map(() => send('task_response')));
  const kept = [recent, claimed, await send('none'), await send('project', project.id)];
  await manager.create(`/tasks/${task.id}/responses`, { file_ids: [claimed] });
  await agency.sql("update files set created_at = now() - interval '7 days 1 hour'");
  await agency.sql("update files set created_at = now() - interval '6 days' where id = $1", [
    recent,
  ]);
  await Promise.all(['crashed', 'arriving'].map((name) => mkdir(folder('incoming', name))));
  await utimes(folder('incoming', 'crashed'), 0, 0);

  await agency.server.services.jobs.add(sweepJob, {});

  await vi.waitFor(
    async () => expect(await readdir(folder('incoming'))).toEqual(['arriving']),
    10_000,
  );
  expect((await manager.get(`/files/${old}`)).status).toBe(404);
  for (const id of kept) expect(await manager.read(`/files/${id}/content`)).toEqual(samplePng);
  await vi.waitFor(expectNoStrays, 30_000);
});
