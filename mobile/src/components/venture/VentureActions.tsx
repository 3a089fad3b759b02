import { directionsUrl, type Venture } from '@plot/domain';
import { router } from 'expo-router';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import FileText from 'lucide-react-native/icons/file-text';
import LandPlot from 'lucide-react-native/icons/land-plot';
import MapIcon from 'lucide-react-native/icons/map';
import Navigation from 'lucide-react-native/icons/navigation';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ConfirmSheet } from '@/components/ui/Confirm';
import type { Glyph } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/Rows';
import { Section } from '@/components/ui/Section';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useVentureShare } from '@/hooks/useVentureShare';
import { words } from '@/i18n';
import { vacantHref } from '@/lib/navigation';
import { openOutside } from '@/lib/outside';

export function VentureActions({ venture }: { venture: Venture }): ReactNode {
  const { id } = venture;
  const share = useVentureShare(venture);
  const [warning, setWarning] = useState(false);
  const openMedia = (kind: string) => () =>
    router.push({ pathname: '/services', params: { venture: id, kind } });

  const tiles: [label: string, glyph: Glyph, onPress: () => void][] = [
    [words.layout.title, MapIcon, () => router.push({ pathname: '/venture/[id]/layout', params: { id } })],
    [words.vacant.title, LandPlot, () => router.dismissTo(vacantHref(id))],
    [words.venture.navigate, Navigation, () => void openOutside(directionsUrl(venture))],
    [words.media.kind.brochure, FileText, openMedia('brochure')],
    [words.media.tabs.video, CirclePlay, openMedia('video')],
    [words.venture.share, Share2, () => (venture.isPublic ? share() : setWarning(true))],
  ];
  const shareAnyway = (): void => {
    setWarning(false);
    share();
  };

  return (
    <Section>
      <View className="flex-row flex-wrap gap-2.5">
        {tiles.map(([label, glyph, onPress]) => (
          <Tap
            key={label}
            onPress={onPress}
            className="grow basis-[30%] items-center gap-2 rounded-2xl border border-line px-1 py-3"
          >
            <IconTile glyph={glyph} />
            <Text variant="tag" maxFontSizeMultiplier={1.5} className="text-center">
              {label}
            </Text>
          </Tap>
        ))}
      </View>
      {warning && (
        <ConfirmSheet
          title={words.venture.privateTitle}
          body={words.venture.privateWarning}
          action={{ label: words.venture.shareAnyway, variant: 'solid', onPress: shareAnyway }}
          onCancel={() => setWarning(false)}
        />
      )}
    </Section>
  );
}
