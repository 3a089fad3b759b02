import { ventureShareText, type Venture } from '@plot/domain';
import { useQuery } from '@tanstack/react-query';
import { words } from '@/i18n';
import { sendText } from '@/lib/send-text';
import { SERVER_ADDRESS } from '@/lib/server-address';
import { readPublicUrl } from '@/services/shares';
import { useAccount, useUser } from '@/store/identity';
import { toast } from '@/store/toast';
import { useAction } from './useAction';

const HOUR_MS = 3_600_000;

export function useVentureShare(venture: Venture): () => void {
  const { api, outbox } = useAccount();
  const code = useUser()?.associateCode ?? null;
  const { data: publicUrl } = useQuery({
    queryKey: ['public-url'],
    queryFn: () => readPublicUrl(api),
    staleTime: HOUR_MS,
  });

  return useAction(async () => {
    const outcome = await sendText(ventureShareText(venture, publicUrl ?? SERVER_ADDRESS, code));
    if (outcome === 'copied') toast(words.venture.shareCopied);
    if (outcome !== 'cancelled') void outbox?.record([venture.id], 'text', code);
  }).run;
}
