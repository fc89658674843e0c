import { randomUUID } from 'node:crypto';

export const password = 'correct horse battery';

export const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

/** Calls that give the reply's body, and fail on anything but a 2xx. */
export function apiAt(url: string, token?: string) {
  async function send(
    method: string,
    path: string,
    body?: unknown,
    type = 'application/json',
  ) {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': type }),
      },
      body: body instanceof Uint8Array ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      body: await (isJson ? response.json() : response.text()),
    };
  }
  async function ok(
    method: string,
    path: string,
    body?: unknown,
    type?: string,
  ) {
    const reply = await send(method, path, body, type);
    if (reply.status < 300) return reply.body;
    throw new Error(
      `${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`,
    );
  }
  return {
    /** Gives `{status, body}`, whatever the status. */
    send,
    get: (path: string) => ok('GET', path),
    post: (path: string, body: unknown = {}, type?: string) =>
      ok('POST', path, body, type),
    put: (path: string, body: unknown, type?: string) =>
      ok('PUT', path, body, type),
    patch: (path: string, body: unknown) => ok('PATCH', path, body),
    delete: (path: string) => ok('DELETE', path),
  };
}

/** A signed-in user: `{token, shop, user}`, their calls, and short cuts to set a shop up. */
export function accountAt(url: string, signedIn) {
  const api = apiAt(url, signedIn.token);
  return {
    token: signedIn.token,
    shop: signedIn.shop,
    user: signedIn.user,
    ...api,
    async addItems(...drafts: object[]) {
      const items = drafts.map(draft => ({
        id: randomUUID(),
        title: 'Wool coat',
        salePrice: 5000,
        ...draft,
      }));
      return (await api.put('/items', { items })).items;
    },
    addConsignor: (fields = {}) =>
      api.post('/consignors', {
        id: randomUUID(),
        name: 'Camille Martin',
        email: newEmail(),
        commissionPct: 40,
        ...fields,
      }),
    sellForCash: (...items: { id: string }[]) =>
      api.post('/sales', {
        id: randomUUID(),
        lines: items.map(item => ({ itemId: item.id })),
        payment: { id: randomUUID(), method: 'cash' },
      }),
    /** The plan must have a seat left. */
    async addStaff(name = 'Sam') {
      const { code } = await api.post('/invitations', {
        id: randomUUID(),
        email: newEmail(),
      });
      return accountAt(
        url,
        await apiAt(url).post('/invitations/accept', { code, name, password }),
      );
    },
  };
}

export type Account = ReturnType<typeof accountAt>;

export const createShop = async (url: string) =>
  accountAt(
    url,
    await apiAt(url).post('/shops', {
      name: 'Second Spring',
      email: newEmail(),
      password,
    }),
  );
