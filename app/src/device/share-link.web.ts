import { toast } from '@app/components/Toast/toast';

export const shareLinkLabel = 'Copy the link';

export async function shareLink(link: string): Promise<void> {
  await navigator.clipboard.writeText(link);
  toast('Link copied');
}
