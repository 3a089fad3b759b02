import type { Coordinates } from '@plot/domain';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

export function SiteMap(site: Coordinates): ReactNode {
  // Without a key, a map view crashes an Android build.
  if (!Constants.expoConfig?.extra?.hasMapsKey) return null;
  return (
    <View pointerEvents="none" aria-hidden>
      <MapView
        provider={PROVIDER_GOOGLE}
        liteMode
        region={{ ...site, latitudeDelta: 0.03, longitudeDelta: 0.03 }}
        style={{ height: 170 }}
      >
        <Marker coordinate={site} />
      </MapView>
    </View>
  );
}
