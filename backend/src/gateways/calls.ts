/** An outside service was unreachable, slow, or refused the call. Its message is safe to log. */
export class GatewayFailure extends Error {}

/** Shorter than the app's 15 s, so that the person hears the real reason. */
const PATIENCE_MS = 10_000;

export const deadline = (): AbortSignal => AbortSignal.timeout(PATIENCE_MS);

export interface Answer {
  status: number;
  text: string;
}

export async function callGateway(name: string, url: string, init: RequestInit): Promise<Answer> {
  try {
    const response = await fetch(url, { signal: deadline(), redirect: 'error', ...init });
    return { status: response.status, text: await response.text() };
  } catch (error) {
    throw new GatewayFailure(`${name} did not answer`, { cause: error });
  }
}

export const refusedBy = (name: string, { status, text }: Answer): GatewayFailure =>
  new GatewayFailure(`${name} answered ${status}: ${text.slice(0, 300)}`);
