import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { AppError } from '@domain/app-error';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/**
 * Runs the authorization code flow with PKCE in the system browser. Resolves with null when the user cancels.
 * `clientId` is the OAuth client of this platform. The application id must be one of the app's URL schemes.
 */
export async function requestGoogleIdToken(clientId: string): Promise<string | null> {
  if (clientId === '') throw new AppError('google_sign_in_failed', 'clientId must not be empty');

  const redirectUri = `${applicationId}:/oauthredirect`;
  const request = new AuthRequest({ clientId, redirectUri, scopes: ['openid', 'email'], prompt: Prompt.SelectAccount });
  const result = await request.promptAsync(GOOGLE_ENDPOINTS);
  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw new AppError('google_sign_in_failed', `Authorization failed: ${result.error?.code}`, { cause: result.error });
  }
  if (result.type !== 'success') return null;

  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri,
      code: result.params.code ?? '',
      extraParams: { code_verifier: request.codeVerifier ?? '' },
    },
    GOOGLE_ENDPOINTS,
  ).catch((cause: unknown) => {
    throw new AppError('google_sign_in_failed', 'The authorization code exchange failed', { cause });
  });
  if (!idToken) throw new AppError('google_sign_in_failed', 'The token response has no id_token');
  return idToken;
}
