import type { ReactNode } from 'react';
import { CompanyScreen } from '@/components/company/CompanyScreen';
import { ContactDetails } from '@/components/company/ContactDetails';

export default function ContactScreen(): ReactNode {
  return (
    <CompanyScreen pageKey="contact" scroll>
      {(page) => <ContactDetails page={page} />}
    </CompanyScreen>
  );
}
