import { requestGoogleIdToken } from '../google-id-token';

const mockPrompt = jest.fn<() => Promise<object>>();
const mockExchangeCode = jest.fn<(request: object) => Promise<object>>();

jest.mock('expo-application', () => ({ applicationId: 'com.example.app' }));
jest.mock('expo-auth-session', () => ({
  AuthRequest: jest.fn(() => ({ codeVerifier: 'verifier', promptAsync: mockPrompt })),
  exchangeCodeAsync: (request: object) => mockExchangeCode(request),
  Prompt: { SelectAccount: 'select_account' },
}));

const SUCCESS_RESULT = { type: 'success', params: { code: 'authorization-code' } };
const EXPECTED_ERROR = { code: 'google_sign_in_failed' };

it('exchanges the authorization code and the PKCE verifier for an ID token', async () => {
  mockPrompt.mockResolvedValue(SUCCESS_RESULT);
  mockExchangeCode.mockResolvedValue({ idToken: 'id-token' });

  await expect(requestGoogleIdToken('client-id')).resolves.toBe('id-token');

  expect(mockExchangeCode).toHaveBeenLastCalledWith({
    clientId: 'client-id',
    code: 'authorization-code',
    redirectUri: 'com.example.app:/oauthredirect',
    extraParams: { code_verifier: 'verifier' },
  });
});

it.each([{ type: 'cancel' }, { type: 'dismiss' }, { type: 'error', params: { error: 'access_denied' } }])(
  'resolves with null for the result %j',
  async (result) => {
    mockPrompt.mockResolvedValue(result);

    await expect(requestGoogleIdToken('client-id')).resolves.toBeNull();
  },
);

it('rejects when authorization fails', async () => {
  mockPrompt.mockResolvedValue({ type: 'error', params: {}, error: { code: 'state_mismatch' } });

  await expect(requestGoogleIdToken('client-id')).rejects.toMatchObject(EXPECTED_ERROR);
});

it.each([
  ['fails', () => Promise.reject(new Error('invalid_grant'))],
  ['returns no ID token', () => Promise.resolve({})],
])('rejects when the code exchange %s', async (_name, exchangeCode) => {
  mockPrompt.mockResolvedValue(SUCCESS_RESULT);
  mockExchangeCode.mockImplementation(exchangeCode);

  await expect(requestGoogleIdToken('client-id')).rejects.toMatchObject(EXPECTED_ERROR);
});

it('rejects an empty clientId', async () => {
  mockPrompt.mockResolvedValue({ type: 'cancel' });

  await expect(requestGoogleIdToken('')).rejects.toMatchObject(EXPECTED_ERROR);
});
