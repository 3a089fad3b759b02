import { STATUSES } from '@plot/domain';
import { Fragment, memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import palette from '@/constants/palette.json';
import { dotRadius, hotspotPaths, spotOf, type PlacedPlot } from '@/lib/layout/hotspots';
import { onScreen, type Rect, type Size, type Viewport } from '@/lib/layout/viewport';

// A drawing is on white paper in either theme.
const INKS = palette.light;

interface HotspotsProps {
  plots: readonly PlacedPlot[];
  selected: PlacedPlot | undefined;
  image: Rect;
  frame: Size;
  view: Viewport;
}

/**
 * A screen-sized drawing of the hotspots for one viewport. It lies inside the zoomed picture under the
 * inverse of that viewport, so it stays on its plots through a gesture and is sharp when it ends.
 */
export const Hotspots = memo(function Hotspots({ plots, selected, image, frame, view }: HotspotsProps) {
  const shown = onScreen(image, view);
  const radius = dotRadius(plots.length, shown);
  const ring = selected && spotOf(selected, shown);
  const transform = [{ scale: 1 / view.scale }, { translateX: -view.x }, { translateY: -view.y }];
  return (
    <View
      pointerEvents="none"
      style={{ position: 'absolute', ...frame, transformOrigin: 'left top', transform }}
    >
      <Svg {...frame} aria-hidden>
        {STATUSES.map((status) => {
          const { dots, letters } = hotspotPaths(plots, status, shown, frame);
          const ink = status === 'blocked' ? INKS.ink : INKS.surface;
          return (
            <Fragment key={status}>
              <Path testID={`hotspots-${status}`} d={dots} fill={INKS[status]} />
              <Path
                testID={`letters-${status}`}
                d={letters}
                fill="none"
                stroke={ink}
                strokeWidth={radius / 5}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Fragment>
          );
        })}
        {ring && (
          <Circle cx={ring.x} cy={ring.y} r={radius + 5} fill="none" stroke={INKS.brand} strokeWidth={3} />
        )}
      </Svg>
    </View>
  );
});
