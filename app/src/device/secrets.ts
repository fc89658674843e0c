import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const serviceFor = (name: string) => `app.consigntill.${name}`;

export async function readSecret(name: string): Promise<string | null> {
  const found = await getGenericPassword({ service: serviceFor(name) });
  return found ? found.password : null;
}

/** Null removes it. */
export async function writeSecret(
  name: string,
  value: string | null,
): Promise<void> {
  const service = serviceFor(name);
  if (value === null) await resetGenericPassword({ service });
  else {
    await setGenericPassword(name, value, {
      service,
      // Not in backups: a restored phone must sign in again.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  }
}
