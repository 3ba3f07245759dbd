import type { ErrorResponse } from '@family-safety/contract/errors';

export interface ApiResponse<Body> {
  status: number;
  headers: Headers;
  body: Body;
  errorCode: string | undefined;
}

/** `request` returns every response. The other methods return the body, and throw on an error status. */
export class ApiClient {
  constructor(
    readonly serverUrl: string,
    readonly token?: string,
  ) {}

  /** A `Blob` is sent as an upload with its own type; any other `body` is sent as JSON. */
  fetch(method: string, path: string, body?: unknown, extraHeaders: Record<string, string> = {}): Promise<Response> {
    const headers = new Headers(extraHeaders);
    if (this.token !== undefined) headers.set('Authorization', `Bearer ${this.token}`);
    if (body === undefined || body instanceof Blob) return fetch(this.serverUrl + path, { method, headers, body });
    headers.set('Content-Type', 'application/json');
    return fetch(this.serverUrl + path, { method, headers, body: JSON.stringify(body) });
  }

  async request<Body = unknown>(method: string, path: string, body?: unknown): Promise<ApiResponse<Body>> {
    const response = await this.fetch(method, path, body);
    const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
    const responseBody = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    const errorCode = (responseBody as Partial<ErrorResponse>).error?.code;
    return { status: response.status, headers: response.headers, body: responseBody as Body, errorCode };
  }

  get<Body = unknown>(path: string): Promise<Body> {
    return this.requestBody('GET', path);
  }

  /** Returns the `items` of a list or of a page. */
  async list<Item = unknown>(path: string): Promise<Item[]> {
    const { items } = await this.get<{ items: Item[] }>(path);
    return items;
  }

  post<Body = unknown>(path: string, body?: unknown): Promise<Body> {
    return this.requestBody('POST', path, body);
  }

  put<Body = unknown>(path: string, body?: unknown): Promise<Body> {
    return this.requestBody('PUT', path, body);
  }

  patch<Body = unknown>(path: string, body: unknown): Promise<Body> {
    return this.requestBody('PATCH', path, body);
  }

  async delete(path: string, body?: unknown): Promise<void> {
    await this.requestBody('DELETE', path, body);
  }

  private async requestBody<Body>(method: string, path: string, body?: unknown): Promise<Body> {
    const response = await this.request<Body>(method, path, body);
    if (response.status >= 400)
      throw new Error(`${method} ${path} failed: status=${response.status}, body=${JSON.stringify(response.body)}`);
    return response.body;
  }
}
