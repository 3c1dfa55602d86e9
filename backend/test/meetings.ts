/** A draft meeting of the organizer's, with these people as its other participants. */
export const organize = (organizer, participants = [], fields = {}) =>
  organizer.create('/meetings', {
    title: 'Weekly review',
    held_at: '2027-01-05T07:00:00Z',
    participant_ids: participants.map(({ id }) => id),
    ...fields,
  });

export const addItem = (person, meeting, fields = {}) =>
  person.create(`/meetings/${meeting.id}/items`, { text: 'Move the launch', ...fields });

/** The types of a person's alerts about a meeting, newest first. */
export async function alertsOf(person, meeting) {
  const feed = await person.list('/notifications');
  return feed.filter(({ record_id }) => record_id === meeting.id).map(({ type }) => type);
}
