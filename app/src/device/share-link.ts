import { Share } from 'react-native';

export const shareLinkLabel: string = 'Share the link';

export async function shareLink(link: string): Promise<void> {
  await Share.share({ message: link });
}
