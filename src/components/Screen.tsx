import type { ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { metrics } from '../theme';
import { PageScroll, pageStyles } from './PageScroll';
import { Wash } from './Wash';

interface Props {
  header?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Set when the content is a list that scrolls by itself. */
  ownScroll?: boolean;
  children: ReactNode;
}

const DOUBLE_TAP_MS = 400;

/** Next, Convert, Cancel and Save share one spot, so a double tap must not reach the next screen's. */
function Footer({ children }: { children: ReactNode }) {
  const [isNew, setIsNew] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsNew(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={[pageStyles.column, styles.footer, isNew && styles.inert]}>
      {children}
    </View>
  );
}

export function Screen({ header, footer, ownScroll, children }: Props) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View style={styles.fill}>
      <Wash />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={styles.fill}
      >
        <View
          style={[
            styles.fill,
            {
              marginTop: top,
              marginRight: right,
              marginBottom: bottom,
              marginLeft: left,
            },
          ]}
        >
          {header && (
            <View style={[pageStyles.column, styles.header]}>{header}</View>
          )}
          {ownScroll ? children : <PageScroll>{children}</PageScroll>}
          {footer && <Footer>{footer}</Footer>}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingTop: 12 },
  inert: { pointerEvents: 'none' },
  footer: { gap: metrics.gap, paddingTop: metrics.gap, paddingBottom: 16 },
});
