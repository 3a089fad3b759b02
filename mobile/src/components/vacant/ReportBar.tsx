import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { FloatingMenu } from '@/components/shell/FloatingMenu';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSteady } from '@/hooks/useSteady';
import { useVacantReport } from '@/hooks/useVacantReport';
import { words } from '@/i18n';
import type { VacantQuery } from '@/lib/vacant-query';
import { useIsEmployee } from '@/store/identity';

export function ReportBar({ query, empty }: { query: VacantQuery; empty: boolean }): ReactNode {
  const isEmployee = useIsEmployee();
  const { make, progress } = useVacantReport(query);
  const [asking, setAsking] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const roomy = width / fontScale >= 375;

  const share = (withPrices: boolean): void => {
    setAsking(false);
    make('share', withPrices);
  };
  const onDownload = useSteady(() => make('save', isEmployee));
  const onShare = useSteady(() => (isEmployee && !empty ? setAsking(true) : share(false)));

  return (
    <Box className="gap-2 border-t border-line bg-surface px-4 py-2.5">
      {progress && <ProgressBar {...progress} />}
      <Box className="flex-row items-center gap-2">
        <Button
          variant="outline"
          label={words.report.download}
          icon={roomy ? Download : undefined}
          disabled={Boolean(progress)}
          onPress={onDownload}
          className="flex-auto"
        />
        <Button
          label={words.report.share}
          icon={roomy ? Share2 : undefined}
          disabled={Boolean(progress)}
          onPress={onShare}
          className="flex-auto"
        />
        <FloatingMenu docked />
      </Box>
      {asking && (
        <Sheet title={words.report.pricesQuestion} onClose={() => setAsking(false)}>
          <Text tone="quiet">{words.report.pricesWarning}</Text>
          <Button label={words.report.withoutPrices} onPress={() => share(false)} />
          <Button variant="outline" label={words.report.withPrices} onPress={() => share(true)} />
        </Sheet>
      )}
    </Box>
  );
}
