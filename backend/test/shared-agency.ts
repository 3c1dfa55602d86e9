import { afterAll, beforeAll } from 'vitest';
import { openAgency } from './agency';

/** One agency for a whole test file. */
export function sharedAgency(environment) {
  const agency = {};
  beforeAll(async () => {
    Object.assign(agency, await openAgency(environment));
  });
  afterAll(() => agency.close());
  return agency;
}
