/** Records an expense of 150.000 as this caller. */
export const spend = (caller, fields = {}) =>
  caller.create('/expenses', {
    amount: '150.000',
    category: 'Printing',
    spent_on: '2026-03-01',
    ...fields,
  });

/** A pending item in a new meeting of the organizer's. */
export async function propose(organizer, participants, text = 'Move the launch') {
  const meeting = await organizer.create('/meetings', {
    title: 'Weekly review',
    held_at: '2026-03-01T09:00:00Z',
    participant_ids: participants.map(({ id }) => id),
  });
  return organizer.create(`/meetings/${meeting.id}/items`, { text });
}

/** The titles of a caller's alerts about one record, newest first. */
export const alertsAbout = async (caller, { id }) =>
  (await caller.list('/notifications'))
    .filter(({ record_id }) => record_id === id)
    .map(({ title }) => title);
