import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, refreshAsync, TokenError } from 'expo-auth-session';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const GOOGLE = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};
/** The app's own folder, and neither the rider's files nor their name. */
const SCOPES = ['https://www.googleapis.com/auth/drive.appdata'];
const TOKEN_KEY = 'lailo.drive';

const clientId = process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID ?? '';

export async function authoriseDrive(): Promise<void> {
  const redirectUri = `${applicationId}:/oauthredirect`;
  const request = new AuthRequest({ clientId, redirectUri, scopes: SCOPES });
  const answer = await request.promptAsync(GOOGLE);
  const code = answer.type === 'success' && answer.params.code;
  if (!code) throw new Error('Google Drive was not authorised.');

  const extraParams = { code_verifier: request.codeVerifier ?? '' };
  const { refreshToken } = await exchangeCodeAsync(
    { clientId, redirectUri, code, extraParams },
    GOOGLE,
  );
  if (!refreshToken) throw new Error('Google gave no refresh token.');
  await setItemAsync(TOKEN_KEY, refreshToken);
}

/** Null if Drive was never authorised, or the rider has taken that back. */
export async function driveAccessToken(): Promise<string | null> {
  const refreshToken = await getItemAsync(TOKEN_KEY);
  if (!refreshToken) return null;
  try {
    return (await refreshAsync({ clientId, refreshToken }, GOOGLE)).accessToken;
  } catch (error) {
    if (error instanceof TokenError && error.code === 'invalid_grant') return null;
    throw error;
  }
}

// Revoking the grant instead would sign the rider's other phones out too.
export function forgetDrive(): Promise<void> {
  return deleteItemAsync(TOKEN_KEY);
}
