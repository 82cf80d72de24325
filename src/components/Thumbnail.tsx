import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';
import { themedStyles, usePalette } from '../theme';
import { CachedImage } from './CachedImage';
import { Checkerboard } from './Checkerboard';
import { ImageIcon, ImageOffIcon } from './icons';

interface Props {
  path?: string | null;
  /** There is no picture to wait for. */
  broken?: boolean;
  style?: ViewStyle;
}

export function Thumbnail({ path, broken, style }: Props) {
  const styles = useStyles();
  const { outline } = usePalette();
  const [failedPath, setFailedPath] = useState<string>();
  const isGone = path === failedPath && Boolean(path);
  const Placeholder = broken || isGone ? ImageOffIcon : ImageIcon;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {path && !isGone ? (
        <>
          {/* The engine makes a PNG only of a picture with transparency. */}
          {path.endsWith('.png') && <Checkerboard />}
          <CachedImage
            path={path}
            style={StyleSheet.absoluteFill}
            onError={() => setFailedPath(path)}
          />
        </>
      ) : (
        <Placeholder size={20} color={outline} />
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  frame: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 12,
    backgroundColor: palette.tints.grey.fill,
  },
}));
