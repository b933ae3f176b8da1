import { copyText } from './clipboard';

export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await copyText(message);
  return 'copied';
}
