import type { AsyncKeyValueStorage } from '@/services/storage';

import { createClientError, isApiRefusal } from './api-error';

export const TOKENS_KEY = 'session-tokens';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

interface TokenManagerOptions {
  secureStorage: AsyncKeyValueStorage;
  requestRefresh: (refreshToken: string) => Promise<Tokens>;
  /** Called when the tokens are missing or the server rejects the refresh token. */
  onExpire: () => void;
}

/** Holds the tokens of one session, from sign-in to sign-out. */
export interface TokenManager {
  saveTokens: (tokens: Tokens) => Promise<void>;
  getAccessToken: () => Promise<string>;
  /** Returns a replacement for `rejectedToken`. Concurrent callers share one refresh request. */
  refreshAccessToken: (rejectedToken: string) => Promise<string>;
  /** Throws `session_ended` after `close`. */
  assertOpen: () => void;
  /** Deletes the tokens and returns the refresh token, for revocation. */
  close: () => Promise<string | undefined>;
}

/** The keychain rejects access between a restart and the first unlock; the session is still valid. */
function throwStorageError(): never {
  throw createClientError('secure_storage_unavailable');
}

export function createTokenManager(options: TokenManagerOptions): TokenManager {
  const { secureStorage, requestRefresh, onExpire } = options;
  let cachedTokens: Tokens | null = null;
  let pendingRefresh: Promise<string> | null = null;
  let isClosed = false;

  function assertOpen(): void {
    if (isClosed) throw createClientError('session_ended');
  }

  function expireSession(): never {
    if (!isClosed) onExpire();
    throw createClientError('session_ended');
  }

  async function readTokens(): Promise<Tokens | null> {
    if (cachedTokens) return cachedTokens;
    const json = await secureStorage.getItem(TOKENS_KEY).catch(throwStorageError);
    // A refresh can finish during the read; its tokens are newer.
    cachedTokens ??= json === null ? null : (JSON.parse(json) as Tokens);
    return cachedTokens;
  }

  async function requireTokens(): Promise<Tokens> {
    const tokens = await readTokens();
    assertOpen();
    // A backup restored onto another phone has the member but not the device-only tokens.
    return tokens ?? expireSession();
  }

  async function saveTokens({ accessToken, refreshToken }: Tokens): Promise<void> {
    assertOpen();
    const tokens = { accessToken, refreshToken };
    // Store before use: the server accepts the previous refresh token only until this one is used.
    await secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)).catch(throwStorageError);
    cachedTokens = tokens;
  }

  async function rotateTokens(refreshToken: string): Promise<string> {
    try {
      const tokens = await requestRefresh(refreshToken);
      await saveTokens(tokens);
      return tokens.accessToken;
    } catch (error) {
      if (isApiRefusal(error, [401])) expireSession();
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  async function refreshAccessToken(rejectedToken: string): Promise<string> {
    const { accessToken, refreshToken } = await requireTokens();
    if (accessToken !== rejectedToken) return accessToken;
    pendingRefresh ??= rotateTokens(refreshToken);
    return pendingRefresh;
  }

  async function close(): Promise<string | undefined> {
    isClosed = true;
    const tokens = await readTokens();
    await secureStorage.removeItem(TOKENS_KEY).catch(throwStorageError);
    return tokens?.refreshToken;
  }

  return {
    saveTokens,
    getAccessToken: async () => (await requireTokens()).accessToken,
    refreshAccessToken,
    assertOpen,
    close,
  };
}
