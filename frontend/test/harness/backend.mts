import { openAgency } from '../../../backend/test/agency';

// A process of its own, which lives for as long as the test file that forked it.
const agency = await openAgency();
process.once('disconnect', () => agency.close().then(() => process.exit()));
process.send(agency.url);
