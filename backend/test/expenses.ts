import { addItem, organize } from './meetings';

/** Records an expense of 150.000 as this caller. */
export const spend = (caller, fields = {}) =>
  caller.create('/expenses', {
    amount: '150.000',
    category: 'Printing',
    spent_on: '2026-03-01',
    ...fields,
  });

/** A pending item in a new meeting of the organizer's. */
export const propose = async (organizer, participants, fields) =>
  addItem(organizer, await organize(organizer, participants), fields);

/** The titles of a caller's alerts about one record, newest first. */
export const alertsAbout = async (caller, { id }) =>
  (await caller.list('/notifications'))
    .filter(({ record_id }) => record_id === id)
    .map(({ title }) => title);
