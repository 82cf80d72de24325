import type { ComponentRef, ReactNode } from 'react';
import { createContext, useCallback, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { metrics, usePalette } from '../theme';

export type ViewRef = ComponentRef<typeof View>;

/** Takes the field being typed in, to keep it above the keyboard; null lets it go. */
export const KeepInViewContext = createContext<(field: ViewRef | null) => void>(
  () => {},
);

export function PageScroll({ children }: { children: ReactNode }) {
  const scroll = useRef<ComponentRef<typeof ScrollView>>(null);
  const content = useRef<ViewRef>(null);
  const focused = useRef<ViewRef>(null);
  const viewport = useRef({ top: 0, height: 0 });

  const [room, setRoom] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const { divider } = usePalette();

  const keepInView = useCallback((field: ViewRef | null) => {
    focused.current = field;
    if (field && content.current) {
      field.measureLayout(content.current, (_x, top, _width, height) => {
        const y = top + height + metrics.gap - viewport.current.height;
        if (y > viewport.current.top) {
          scroll.current?.scrollTo({ y, animated: false });
        }
      });
    }
  }, []);

  return (
    <ScrollView
      ref={scroll}
      // A line shows where the content runs on under the footer.
      style={contentHeight > room + 1 && { boxShadow: `0 1px 0 ${divider}` }}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      contentContainerStyle={pageStyles.fill}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) =>
        (viewport.current.top = nativeEvent.contentOffset.y)
      }
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        setRoom(nativeEvent.layout.height);
        keepInView(focused.current);
      }}
    >
      <View
        ref={content}
        collapsable={false}
        style={[pageStyles.fill, pageStyles.column, pageStyles.stack]}
      >
        <KeepInViewContext value={keepInView}>{children}</KeepInViewContext>
      </View>
    </ScrollView>
  );
}

export const pageStyles = StyleSheet.create({
  fill: { flexGrow: 1 },
  column: {
    width: '100%',
    maxWidth: metrics.column,
    alignSelf: 'center',
    paddingHorizontal: metrics.gutter,
  },
  stack: { gap: 12, paddingVertical: 16 },
});
