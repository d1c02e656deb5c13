export const MEMBER = {
  userId: 'member',
  email: 'member@example.test',
  password: 'right-password',
};

let signedIn: string | undefined;
let watcher: ((userId?: string) => void) | undefined;

export function setSignedIn(userId?: string) {
  signedIn = userId;
  watcher?.(userId);
}

export function watchSignIn(onChange?: (userId?: string) => void) {
  watcher = onChange;
  watcher?.(signedIn);
}

export async function beginSignIn(email: string, password: string) {
  if (email !== MEMBER.email) throw { code: 'auth/user-not-found' };
  if (password !== MEMBER.password) throw { code: 'auth/wrong-password' };
  setSignedIn(MEMBER.userId);
}

export const endSignIn = async () => setSignedIn(undefined);
