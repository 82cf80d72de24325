import type { ImageProps } from 'react-native';
import { Image } from 'react-native';
import { useServices } from '../hooks/appContext';

interface Props extends Pick<ImageProps, 'style' | 'resizeMode' | 'onError'> {
  path: string;
}

/** The app's only `Image`. It takes a path in the cache, so it can never load from the network. */
export function CachedImage({ path, ...look }: Props) {
  const { files } = useServices();
  // The engine has already sized the file, and Android would shrink it again.
  return (
    <Image
      {...look}
      aria-hidden
      source={{ uri: files.displayUri(path) }}
      resizeMethod="none"
      fadeDuration={0}
    />
  );
}
