import type { Rendition } from '@plot/domain';
import { memo, useState } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { MediaImage } from '@/components/media/MediaImage';
import { Box } from '@/components/ui/Box';
import { usePalette } from '@/hooks/usePalette';

/** Plotted land under a gold sun. It stands in for a cover that is missing or out of reach. */
const Sketch = memo(function Sketch() {
  const { night, dusk, glass, gold } = usePalette();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 360 150" preserveAspectRatio="xMidYMid slice" aria-hidden>
      <Rect width={360} height={150} fill={dusk} />
      <Circle cx={276} cy={52} r={17} fill={gold} />
      <Path d="M0 70Q60 44 130 62T250 66T360 54V150H0Z" fill={glass} />
      <Path d="M0 82H360V150H0Z" fill={night} />
      <Path
        d="M0 82H360M0 96H360M0 118H360M172 82 140 150M188 82 220 150M136 82 44 150M224 82 316 150M96 82-60 150M264 82 420 150M50 82-170 150M310 82 530 150"
        stroke={gold}
        strokeOpacity={0.45}
        fill="none"
      />
    </Svg>
  );
});

interface CoverProps {
  mediaId: string | null;
  size?: Rendition;
  aspectRatio?: number;
}

export const Cover = memo(function Cover({ mediaId, size = 'small', aspectRatio = 2.4 }: CoverProps) {
  const [failedId, setFailedId] = useState<string | null>(null);
  return (
    <Box className="w-full overflow-hidden bg-line" style={{ aspectRatio }}>
      {(!mediaId || mediaId === failedId) && (
        <Box className="absolute inset-0">
          <Sketch />
        </Box>
      )}
      {mediaId && <MediaImage id={mediaId} size={size} onError={() => setFailedId(mediaId)} />}
    </Box>
  );
});
