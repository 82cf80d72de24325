import type {
  AccessibilityActionEvent,
  AccessibilityActionInfo,
  NativeSyntheticEvent,
} from 'react-native';
import { clamp } from '../engine/geometry';

/** The props that let a view take a screen reader's actions and a keyboard's keys, both by name. */
export const commandable = (
  actions: AccessibilityActionInfo[],
  onCommand: (name: string) => void,
) =>
  ({
    accessible: true,
    tabIndex: 0,
    accessibilityActions: actions,
    onAccessibilityAction: (event: AccessibilityActionEvent) =>
      onCommand(event.nativeEvent.actionName),
    onKeyDown: (event: NativeSyntheticEvent<{ key: string }>) =>
      onCommand(event.nativeEvent.key),
  }) as const;

interface Adjustable {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange(value: number): void;
}

const DIRECTIONS: Record<string, number> = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

/** The props that make a view a slider. */
export const adjustable = ({
  label,
  value,
  min,
  max,
  step,
  onChange,
}: Adjustable) =>
  ({
    ...commandable([{ name: 'increment' }, { name: 'decrement' }], command => {
      const direction = DIRECTIONS[command];
      if (direction) {
        onChange(clamp(value + direction * step, min, max));
      }
    }),
    // iOS does not know the newer role "slider".
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuenow': value,
    'aria-valuetext': String(value),
  }) as const;
