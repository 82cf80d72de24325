import { useHaptics } from '../hooks/useHaptics';
import type { TouchableProps } from './Touchable';
import { Touchable } from './Touchable';

export interface ChoiceProps extends TouchableProps {
  checked: boolean;
  onPress(): void;
}

/** A radio button, checkbox or switch, of any look. */
export function Choice({ checked, onPress, ...rest }: ChoiceProps) {
  const playHaptic = useHaptics();
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      onPress={() => {
        onPress();
        playHaptic('selection');
      }}
      {...rest}
    />
  );
}
