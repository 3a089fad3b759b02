import type { CompanyPage, CompanyPageKey, CompanyPagePut } from '@plot/domain';
import { useQuery } from '@tanstack/react-query';
import { readCompanyPage, writeCompanyPage } from '@/services/company';
import { useAccount } from '@/store/identity';

export interface LiveCompanyPage {
  page: CompanyPage | undefined;
  error: Error | null;
  reload: () => Promise<unknown>;
  save: (page: CompanyPagePut) => Promise<void>;
}

export function useCompanyPage(key: CompanyPageKey): LiveCompanyPage {
  const { api, queries } = useAccount();
  const queryKey = ['company-page', key];
  const { data, error, refetch } = useQuery({ queryKey, queryFn: () => readCompanyPage(api, key) });
  return {
    page: data,
    error,
    reload: () => refetch(),
    async save(page) {
      const saved = await writeCompanyPage(api, key, page);
      await queries.cancelQueries({ queryKey });
      queries.setQueryData(queryKey, saved);
    },
  };
}
