import { PermissionsAndroid, Platform } from 'react-native';

const ANDROID_17 = 37;

/** From Android 17, reaching the shop's own network needs the user's consent. iOS asks by itself. */
export async function allowLocalNetwork(): Promise<void> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_17) return;
  await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.ACCESS_LOCAL_NETWORK,
  );
}
