import {
  createUserWithEmailAndPassword,
  GoogleAuthProvider,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
} from 'firebase/auth';
import type { AuthGateway } from '@application/ports/auth-gateway';
import { AppError } from '@domain/app-error';
import { throwAppError, translateFirebaseError } from './translate-firebase-error';

export function createAuthGateway(auth: Auth, requestGoogleIdToken: () => Promise<string | null>): AuthGateway {
  return {
    observeUser: (listener) =>
      onAuthStateChanged(auth, (user) => listener(user && { id: user.uid, email: user.email })),
    async signInWithEmail({ email, password }) {
      await signInWithEmailAndPassword(auth, email, password).catch(throwAppError);
    },
    async createAccount({ email, password }) {
      await createUserWithEmailAndPassword(auth, email, password).catch(throwAppError);
    },
    async signInWithGoogle() {
      try {
        const idToken = await requestGoogleIdToken();
        if (idToken !== null) await signInWithCredential(auth, GoogleAuthProvider.credential(idToken));
      } catch (cause) {
        const error = translateFirebaseError(cause);
        // The text for invalid_credentials is about a typed password, which this flow does not have.
        if (error.code !== 'invalid_credentials' && error.code !== 'unknown') throw error;
        throw new AppError('google_sign_in_failed', error.message, { cause });
      }
    },
    async sendPasswordReset(email) {
      try {
        await sendPasswordResetEmail(auth, email);
      } catch (cause) {
        const error = translateFirebaseError(cause);
        // An unknown address resolves too, so that the result does not reveal which addresses have accounts.
        if (error.code !== 'invalid_credentials') throw error;
      }
    },
    signOut: () => signOut(auth).catch(throwAppError),
  };
}
