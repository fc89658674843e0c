import { hash, verify } from '@node-rs/argon2';

/** argon2id at the library's defaults, which are OWASP's: 19 MiB, two passes. */
export const hashPassword = (password: string): Promise<string> =>
  hash(password.normalize());

/** Takes as long for an unknown account, so timing tells nothing. */
export async function passwordMatches(
  saved: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (saved) return verify(saved, password.normalize());
  await hashPassword(password);
  return false;
}
