import { verdicts } from '@diwan/contract/decisions';
import { itemRoutes } from '@diwan/contract/meeting-items';
import { meetingRoutes, minutesFilename } from '@diwan/contract/meetings';
import { readPage } from '../core/database/paging';
import type { Feature } from '../core/http/api';
import { addItem, decideItem, readItem } from './items';
import { mailMinutes, minutesJob } from './minutes/mailing';
import { minutesPdf } from './minutes/pdf';
import { finalize } from './minutes/sending';
import { createMeeting, readMeeting, updateMeeting } from './service';
import { meetingListing } from './views';

export const meetingsFeature: Feature = ({ route, services }) => {
  route(meetingRoutes.list, ({ db, viewer }, { query }) =>
    readPage(db, meetingListing(viewer, query), query),
  );
  route(meetingRoutes.read, (context, { id }) => readMeeting(context, id));
  route(meetingRoutes.create, (context, { body }) => createMeeting(context, body));
  route(meetingRoutes.update, (context, { id, body }) => updateMeeting(context, id, body));
  route(meetingRoutes.finalize, (context, { id }) => finalize(context, id));
  route(meetingRoutes.minutes, async (context, { id, reply }) => {
    const meeting = await readMeeting(context, id);
    const pdf = await minutesPdf(meeting, context.locale);
    void reply
      .type('application/pdf')
      .header('content-disposition', `inline; filename="${minutesFilename(meeting)}"`);
    return pdf;
  });

  route(itemRoutes.create, (context, { id, body }) => addItem(context, id, body));
  route(itemRoutes.read, (context, { id }) => readItem(context, id));
  for (const verdict of verdicts) {
    route(itemRoutes[verdict], (context, { id, body }) => decideItem(context, id, verdict, body));
  }

  services.jobs.work(minutesJob, (envelope, lastTry) => mailMinutes(services, envelope, lastTry));
};
