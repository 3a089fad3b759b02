import type { ReactNode } from 'react';
import { CompanyScreen } from '@/components/company/CompanyScreen';
import { RichText } from '@/components/company/RichText';
import { words } from '@/i18n';

export default function AboutScreen(): ReactNode {
  return (
    <CompanyScreen pageKey="about" scroll={false}>
      {({ html }) => <RichText html={html} title={words.company.about} />}
    </CompanyScreen>
  );
}
