import { z } from 'zod';

/**
 * Who may call a route. `staff` includes the owner. A `public` route has no
 * sign-in, so it checks any credential of its own (a bridge's token, a link).
 */
export type Access = 'public' | 'staff' | 'owner';

/** One HTTP route: the server serves it, the app calls it, OpenAPI lists it. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each field of `params`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** A JSON schema, or `fileBody` together with `upload`. */
  body?: z.ZodType;
  /** The media type of a file sent as the body. */
  upload?: string;
  /** In bytes, for a body that may pass the default of 256 kB. */
  bodyLimit?: number;
  /** A device may queue it offline, and so send it after a change of cashier. */
  queued?: true;
  reply: z.ZodType;
}

/** On a `queued` route: the id of the user who made the write. */
export const MADE_BY_HEADER = 'x-made-by';

export const defineRoute = <const R extends Route>(route: R): R => route;

export const fileBody = z.custom<Uint8Array>(
  value => value instanceof Uint8Array,
  /* i18n */ 'Send the file as the body',
);

/** A reply that travels as a file instead of JSON. */
export const fileReply = z.object({
  name: z.string(),
  type: z.string(),
  bytes: fileBody,
});
export type FileReply = z.infer<typeof fileReply>;

export const emptyReply = z.object({});

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type RouteInput<R extends Route> = {
  [P in Part & keyof R]: z.input<R[P]>;
};

/** What a handler receives, once parsed. */
export type RouteParsed<R extends Route> = {
  [P in Part & keyof R]: z.output<R[P]>;
};

export type RouteReply<R extends Route> = z.output<R['reply']>;

/** The path and query string for a call. */
export function routeUrl(
  route: Route,
  input: { params?: object; query?: object } = {},
): string {
  const params: Record<string, unknown> = { ...input.params };
  const path = route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const query = Object.entries(input.query ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return query ? `${path}?${query}` : path;
}
