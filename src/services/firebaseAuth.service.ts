import { signInAnonymously, signOut, type Auth as FirebaseAuth, type User } from 'firebase/auth';

import type { Auth } from './auth.service';

/** `getFirebaseAuth` is first called by the first request, so launch makes no network call. */
export function createAnonymousAuth(getFirebaseAuth: () => FirebaseAuth): Auth {
  let pendingUser: Promise<User> | undefined;

  async function resolveUser(): Promise<User> {
    const auth = getFirebaseAuth();
    await auth.authStateReady();
    return auth.currentUser ?? (await signInAnonymously(auth)).user;
  }

  return {
    async getIdToken({ forceRefresh = false } = {}) {
      // Concurrent calls share one sign-in; otherwise each would create its own user.
      pendingUser ??= resolveUser().finally(() => {
        pendingUser = undefined;
      });
      return (await pendingUser).getIdToken(forceRefresh);
    },
    async signOut() {
      const auth = getFirebaseAuth();
      // A sign-in that completed after the sign-out would store the user again.
      await Promise.allSettled([pendingUser ?? auth.authStateReady()]);
      await signOut(auth);
    },
  };
}
