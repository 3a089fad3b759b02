import type { Rendition } from '@plot/domain';
import { Image, type ImageProps } from 'expo-image';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useImageSource } from '@/hooks/useImageSource';

interface MediaImageProps extends Pick<ImageProps, 'contentFit' | 'allowDownscaling' | 'onLoad' | 'alt'> {
  id: string;
  size: Rendition;
  onError?: () => void;
}

/** An uploaded picture, filling its parent. Without `alt` it is decoration. */
export function MediaImage({ id, size, alt = '', onError, ...rest }: MediaImageProps): ReactNode {
  const { source, failed } = useImageSource(id, size);
  useEffect(() => {
    if (failed) onError?.();
  }, [failed, onError]);
  if (!source) return null;
  return (
    <Image
      source={source}
      recyclingKey={id}
      accessibilityLabel={alt}
      cachePolicy="memory-disk"
      draggable={false}
      onError={onError}
      style={StyleSheet.absoluteFill}
      {...rest}
    />
  );
}
