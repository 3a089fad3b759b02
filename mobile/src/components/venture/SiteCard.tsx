import { directionsUrl, type Coordinates } from '@plot/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LinkRow } from '@/components/ui/Rows';
import { words } from '@/i18n';
import { openOutside } from '@/lib/outside';
import { SiteMap } from './SiteMap';

/** A place: its map where one can be drawn, and always the link to directions. */
export function SiteCard({ latitude, longitude }: Coordinates): ReactNode {
  const site = { latitude, longitude };
  return (
    <View className="overflow-hidden rounded-2xl border border-line">
      <SiteMap {...site} />
      <View className="px-3 py-1">
        <LinkRow
          glyph={MapPin}
          title={words.venture.directions}
          detail={`${latitude}, ${longitude}`}
          onPress={() => void openOutside(directionsUrl(site))}
        />
      </View>
    </View>
  );
}
