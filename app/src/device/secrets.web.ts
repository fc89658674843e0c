// A browser has no keychain. The server's content security policy keeps other
// scripts off this origin.

export const readSecret = async (name: string): Promise<string | null> =>
  localStorage.getItem(`secret:${name}`);

export async function writeSecret(
  name: string,
  value: string | null,
): Promise<void> {
  if (value === null) localStorage.removeItem(`secret:${name}`);
  else localStorage.setItem(`secret:${name}`, value);
}
