import type { BrowserContext, Page } from '@playwright/test';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { PASSWORD } from '../seed/admin';
import { API_KEY } from '../stack';

export async function submitSignIn(page: Page, email: string, password = PASSWORD): Promise<void> {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Leaves the browser as an earlier sign-in would have, which spares each test a page load. */
export async function rememberSignIn(
  context: BrowserContext,
  origin: string,
  email: string,
): Promise<void> {
  const app = initializeApp({ apiKey: API_KEY }, crypto.randomUUID());
  const auth = initializeAuth(app);
  connectAuthEmulator(auth, `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`, {
    disableWarnings: true,
  });
  const { user } = await signInWithEmailAndPassword(auth, email, PASSWORD);
  const localStorage = [
    { name: `firebase:authUser:${API_KEY}:[DEFAULT]`, value: JSON.stringify(user) },
    { name: 'meritfolio:member', value: JSON.stringify(user.uid) },
  ];
  await context.setStorageState({ cookies: [], origins: [{ origin, localStorage }] });
  await deleteApp(app);
}
