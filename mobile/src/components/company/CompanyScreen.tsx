import type { CompanyPage, CompanyPageKey } from '@plot/domain';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { Page } from '@/components/shell/Page';
import { IconButton } from '@/components/ui/IconButton';
import { NotLoaded, Placeholder } from '@/components/ui/Placeholder';
import { useCompanyPage } from '@/hooks/useCompanyPage';
import { words } from '@/i18n';
import { useIsEmployee } from '@/store/identity';

interface CompanyScreenProps {
  pageKey: CompanyPageKey;
  scroll: boolean;
  children: (page: CompanyPage) => ReactNode;
}

const isBlank = ({ body, phone, email, latitude }: CompanyPage): boolean =>
  !body && !phone && !email && latitude === null;

/** The frame of About Us and Contact Us: loading, not written yet, and the employee's way to edit. */
export function CompanyScreen({ pageKey, scroll, children }: CompanyScreenProps): ReactNode {
  const { page, error, reload } = useCompanyPage(pageKey);
  const isEmployee = useIsEmployee();
  const edit = (): void => router.push({ pathname: '/office/page', params: { name: pageKey } });
  return (
    <Page
      menu
      scroll={scroll}
      title={words.company[pageKey]}
      actions={isEmployee && <IconButton glyph={Pencil} label={words.common.edit} onPress={edit} />}
    >
      {!page && <NotLoaded error={error} onRetry={() => void reload()} />}
      {page && !isBlank(page) && children(page)}
      {page && isBlank(page) && (
        <Placeholder
          glyph={Info}
          title={words.company.blank}
          action={isEmployee && { label: words.company.write, onPress: edit }}
        />
      )}
    </Page>
  );
}
