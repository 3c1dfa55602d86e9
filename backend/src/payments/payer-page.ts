import type { Locale } from '@diwan/contract/wording';
import { escapeUTF8 } from 'entities';
import type { FastifyReply } from 'fastify';

export class Markup {
  constructor(readonly source: string) {}
}

type Part = string | Markup | Markup[];

function sourceOf(part: Part): string {
  if (typeof part === 'string') return escapeUTF8(part);
  return Array.isArray(part) ? part.map(sourceOf).join('') : part.source;
}

/** A template in which every string is text, never markup. */
export const html = (template: TemplateStringsArray, ...parts: Part[]): Markup =>
  new Markup(String.raw({ raw: template }, ...parts.map(sourceOf)));

export const directions: Record<Locale, string> = { en: 'ltr', ar: 'rtl' };

const style = new Markup(`<style>
  :root { color-scheme: light dark; --page: #eff4f6; --card: #fff; --ink: #171d1e; --primary: #006878; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #171d1e; --card: #252b2d; --ink: #dee3e5; --primary: #83d2e5; }
  }
  body { margin: 0; background: var(--page); color: var(--ink); font: 1rem/1.6 system-ui, sans-serif; }
  main { max-width: 26rem; margin: 0 auto; padding: 1.5rem .75rem; text-align: center; overflow-wrap: anywhere; }
  section, aside { margin-bottom: .75rem; padding: 1.25rem; border-radius: 20px; background: var(--card); }
  aside { padding: .75rem; border-radius: 8px; background: #ffdea1; color: #5c4300; }
  h1 { margin: 0; color: var(--primary); font-size: 1.6rem; }
  p { margin: .5rem 0; }
  button { width: 100%; min-height: 48px; margin-top: .5rem; border: 1px solid var(--primary);
    border-radius: 8px; background: var(--primary); color: var(--card); font: inherit; font-weight: 600; }
  button:last-child { background: none; color: var(--primary); }
  button:active { opacity: .6; }
</style>`);

/** A small page without script, for someone who pays and has no account. */
export function sendPayerPage(
  reply: FastifyReply,
  { locale, title, body }: { locale: Locale; title: string; body: Markup },
): FastifyReply {
  const page = html`<!doctype html>
    <html lang="${locale}" dir="${directions[locale]}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title}</title>
        ${style}
      </head>
      <body>
        <main>${body}</main>
      </body>
    </html>`;
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(page.source);
}
