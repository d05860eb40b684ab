import { TEST_EMAIL } from './accountHelpers';
import { fillField, tapControl } from './renderApp';

/** From the email screen, continues to the code screen. */
export async function submitEmail(email = TEST_EMAIL) {
  await fillField('Email', email);
  await tapControl('Send code');
}

/** From the email screen, signs in with the code that `server` sends. */
export async function completeSignIn(server, email = TEST_EMAIL) {
  await submitEmail(email);
  await fillField('Code', server.getLastCode(email));
}
