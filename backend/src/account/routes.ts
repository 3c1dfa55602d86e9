import { accountRoutes } from '@diwan/contract/account';
import type { Feature } from '../core/http/api';
import { forgetOldCodes, redeemCode, sendCode } from './codes';
import { readAccount, signIn, updateAccount } from './service';
import { bearerToken, endSessionsOf, forgetExpiredSessions } from './sessions';
import { devices } from './tables';

// A whole office shares one IP address, so the strict limits are those on each email address.
const officeSized = { config: { rateLimit: { max: 600, timeWindow: '1 minute' } } };

export const accountFeature: Feature = ({ route, services }) => {
  route(
    accountRoutes.requestCode,
    (context, { body }) => sendCode(context, body.email),
    officeSized,
  );
  route(
    accountRoutes.verifyCode,
    async (context, { body }) => signIn(context, await redeemCode(context, body.email, body.code)),
    officeSized,
  );
  route(accountRoutes.signOut, (context, { request }) =>
    endSessionsOf(context, context.viewer.id, bearerToken(request)),
  );
  route(accountRoutes.read, (context) => readAccount(context, context.viewer.id));
  route(accountRoutes.update, (context, { body }) => updateAccount(context, body));

  // A push token belongs to whoever last signed in on its device.
  route(accountRoutes.registerDevice, async ({ db, viewer }, { body }) => {
    const device = { ...body, user_id: viewer.id, updated_at: new Date().toISOString() };
    const [saved] = await db.orm
      .insert(devices)
      .values(device)
      .onConflictDoUpdate({ target: devices.push_token, set: device })
      .returning({ id: devices.id });
    return { ...device, id: saved!.id };
  });

  services.jobs.work({ name: 'forget-sign-ins', cron: '15 * * * *' }, async () => {
    await forgetOldCodes(services);
    await forgetExpiredSessions(services);
  });
};
