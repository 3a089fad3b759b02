import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CompanyPageEditor } from '@/components/company/CompanyPageEditor';
import { Page } from '@/components/shell/Page';
import { NotLoaded } from '@/components/ui/Placeholder';
import { useCompanyPage } from '@/hooks/useCompanyPage';
import { words } from '@/i18n';

export default function CompanyPageEditorScreen(): ReactNode {
  const key = useLocalSearchParams<{ name?: string }>().name === 'contact' ? 'contact' : 'about';
  const live = useCompanyPage(key);
  if (live.page) return <CompanyPageEditor {...live} page={live.page} />;
  return (
    <Page title={words.company.edit(words.company[key])}>
      <NotLoaded error={live.error} onRetry={() => void live.reload()} />
    </Page>
  );
}
