import {
  type Board,
  type BoardQuery,
  boardReply,
  type PostedRun,
  runRequest,
  type Session,
  sessionReply,
} from './contract';

const TIMEOUT_MS = 10_000;

/** The server answered, and not with success. */
export class HttpError extends Error {
  constructor(readonly status: number) {
    super(`The leaderboard answered ${status}`);
  }
}

export class LeaderboardClient {
  constructor(
    private readonly address: string,
    private readonly token: () => string | undefined,
    private readonly timeoutMs = TIMEOUT_MS,
  ) {}

  async openSession(idToken: string): Promise<Session> {
    return sessionReply.parse(await this.call('/auth/session', { idToken }));
  }

  async post(run: Omit<PostedRun, 'foul'>): Promise<void> {
    await this.call(
      '/runs',
      Object.fromEntries(Object.entries(run).filter(([field]) => field in runRequest.shape)),
    );
  }

  async board({ engineId, event }: BoardQuery): Promise<Board> {
    return boardReply.parse(await this.call(`/leaderboards?${new URLSearchParams({ engineId, event })}`));
  }

  private async call(path: string, body?: object): Promise<unknown> {
    const token = this.token();
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), this.timeoutMs);
    try {
      const response = await fetch(this.address.replace(/\/$/, '') + path, {
        method: body ? 'POST' : 'GET',
        headers: {
          ...(body && { 'content-type': 'application/json' }),
          ...(token && { authorization: `Bearer ${token}` }),
        },
        body: body && JSON.stringify(body),
        signal: abort.signal,
      });
      if (!response.ok) throw new HttpError(response.status);
      return await response.json();
    } finally {
      clearTimeout(timer);
    }
  }
}
