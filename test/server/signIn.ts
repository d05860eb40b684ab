import type { components } from '../../src/services/api/schema';
import type { TestServer } from './testServer';

export type TestSession = components['schemas']['VerifyCodeResponse'];

async function postJson(url: string, body: object): Promise<Response> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`POST ${url} answered ${response.status}: ${await response.text()}`);
  }
  return response;
}

/** Creates a session through the emailed code. */
export async function signIn(server: TestServer, email: string): Promise<TestSession> {
  await postJson(`${server.url}/auth/request-code`, { email });
  const code = server.getLastCode(email);
  const response = await postJson(`${server.url}/auth/verify`, { email, code });
  return (await response.json()) as TestSession;
}
