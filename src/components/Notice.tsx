import { StyleSheet, View } from 'react-native';
import { useAnnounce } from '../hooks/useAnnounce';
import { metrics, usePalette } from '../theme';
import { CircleAlertIcon, CircleCheckIcon, TriangleAlertIcon } from './icons';
import { Text } from './Text';
import { TextButton } from './TextButton';

const ICONS = {
  green: CircleCheckIcon,
  amber: TriangleAlertIcon,
  red: CircleAlertIcon,
};

export interface NoticeProps {
  tint: keyof typeof ICONS;
  title?: string;
  message: string;
  action?: { label: string; onPress(): void };
}

export function Notice({ tint, title, message, action }: NoticeProps) {
  const { ink, fill } = usePalette().tints[tint];
  const NoticeIcon = ICONS[tint];
  useAnnounce(title ?? message);
  return (
    <View role="alert" style={[styles.notice, { backgroundColor: fill }]}>
      <NoticeIcon size={18} color={ink} />
      <View style={styles.text}>
        {title && (
          <Text variant="strong" colour={ink}>
            {title}
          </Text>
        )}
        <Text variant={title ? 'body' : 'medium'} colour={ink}>
          {message}
        </Text>
        {action && <TextButton {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: metrics.gap,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: metrics.controlRadius,
  },
  text: { flex: 1 },
  action: { alignSelf: 'flex-start', marginBottom: -10 },
});
