import type { CompanyPage, CompanyPageKey, CompanyPagePut } from '@plot/domain';
import { read, type Api } from './http';

export const readCompanyPage = (api: Api, key: CompanyPageKey): Promise<CompanyPage> =>
  read(api, { url: `/company-pages/${key}` });

export const writeCompanyPage = (api: Api, key: CompanyPageKey, page: CompanyPagePut): Promise<CompanyPage> =>
  api.send('PUT', `/company-pages/${key}`, page);
