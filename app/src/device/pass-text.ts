import { Share } from 'react-native';

/** Text that is meant for a computer is shared from a phone, and copied in a browser. */
export const passVerb: 'Share' | 'Copy' = 'Share';

export async function passText(message: string): Promise<void> {
  await Share.share({ message });
}
