import { eq } from 'drizzle-orm';
import { exists } from './core/database/json';
import type { ProductionSettings } from './core/settings';
import { smtpMailer } from './gateways/mail';
import { startServer, type Server } from './server';
import { users } from './users/tables';

export const startProduction = (settings: ProductionSettings): Promise<Server> =>
  startServer({
    settings,
    mail: smtpMailer(settings.smtpUrl, settings.mailFrom),
    extraFeatures: [],
    async prepare({ db }) {
      if (await db.read(exists(users, eq(users.role, 'admin')))) return;
      const email = settings.adminEmail;
      await db.orm
        .insert(users)
        .values({ email, name: email.replace(/@.*/, ''), role: 'admin' })
        .onConflictDoNothing();
    },
  });
