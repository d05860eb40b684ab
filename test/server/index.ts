export { signIn, type TestSession } from './signIn';
export { startTestServer, type TestServer, type TestServerOptions } from './testServer';
