import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { ScreenStack } from '@/components/shell/ScreenStack';
import { useIsEmployee } from '@/store/identity';

/** The employees' screens. The server refuses everyone else's writes whatever the app shows. */
export default function OfficeLayout(): ReactNode {
  return useIsEmployee() ? <ScreenStack /> : <Redirect href="/" />;
}
