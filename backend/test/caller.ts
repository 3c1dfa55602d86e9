import assert from 'node:assert/strict';
import { once } from 'node:events';
import { WebSocket } from 'ws';

/** One person calling the API over HTTP. */
export class Caller {
  constructor(url, session) {
    this.url = url;
    this.token = session?.token;
    Object.assign(this, session?.user);
  }

  /** Answers `{ status, body, headers }`; the body is a Buffer unless it is JSON. */
  async call(method, path, body, headers = {}) {
    const json = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.url + path, {
      method,
      body: json ? JSON.stringify(body) : body,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(json && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      body: isJson ? JSON.parse(bytes) : bytes,
      headers: response.headers,
    };
  }

  get = (path, headers) => this.call('GET', path, undefined, headers);
  post = (path, body, headers) => this.call('POST', path, body, headers);
  patch = (path, body, headers) => this.call('PATCH', path, body, headers);

  // These four expect success and answer with the body.
  read = (path) => bodyOf(this.get(path), 200);
  create = (path, body) => bodyOf(this.post(path, body), 201);
  act = (path, body) => bodyOf(this.post(path, body), 200);
  edit = (path, body) => bodyOf(this.patch(path, body), 200);

  /** Every item of a list, page after page. */
  async list(path, limit = 100) {
    const items = [];
    let cursor = '';
    do {
      const page = await this.read(
        `${path}${path.includes('?') ? '&' : '?'}limit=${limit}&cursor=${cursor}`,
      );
      items.push(...page.items);
      cursor = page.next_cursor;
    } while (cursor);
    return items;
  }

  async signIn(email) {
    await bodyOf(this.post('/auth/code', { email }), 204);
    return new Caller(this.url, await this.act('/auth/verify', { email, code: '123456' }));
  }

  /** Opens the live connection and collects its events. */
  async listen() {
    const socket = new WebSocket(`${this.url.replace('http', 'ws')}/events`);
    const events = [];
    const closed = once(socket, 'close').then(([code]) => code);
    socket.on('message', (message) => events.push(JSON.parse(message)));
    await once(socket, 'open');
    socket.send(JSON.stringify({ token: this.token }));
    await Promise.race([once(socket, 'message'), closed]);
    /** Waits for an event with these fields, and answers with it. */
    async function hear(fields) {
      const signal = AbortSignal.timeout(10_000);
      const fits = (event) =>
        Object.entries(fields).every(([name, value]) => event[name] === value);
      while (!events.some(fits)) await once(socket, 'message', { signal });
      return events.find(fits);
    }
    return { events, closed, hear, close: () => socket.close() };
  }
}

async function bodyOf(answer, status) {
  const response = await answer;
  assert.equal(response.status, status, `${response.status} ${JSON.stringify(response.body)}`);
  return response.body;
}
