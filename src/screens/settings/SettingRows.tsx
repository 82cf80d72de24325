import { Choice } from '../../components/Choice';
import type { Emblem } from '../../components/IconTile';
import { IconTile } from '../../components/IconTile';
import { Chevron, Row } from '../../components/Row';
import { Toggle } from '../../components/Toggle';
import { Touchable } from '../../components/Touchable';

interface Setting extends Emblem {
  title: string;
  detail?: string;
}

export function LinkRow({
  title,
  detail,
  onPress,
  ...emblem
}: Setting & { onPress(): void }) {
  return (
    <Touchable onPress={onPress}>
      <Row
        leading={<IconTile {...emblem} />}
        title={title}
        detail={detail}
        trailing={<Chevron />}
      />
    </Touchable>
  );
}

export function SwitchRow({
  title,
  detail,
  value,
  onChange,
  ...emblem
}: Setting & { value: boolean; onChange(value: boolean): void }) {
  return (
    <Choice role="switch" checked={value} onPress={() => onChange(!value)}>
      <Row
        leading={<IconTile {...emblem} />}
        title={title}
        detail={detail}
        trailing={<Toggle on={value} />}
      />
    </Choice>
  );
}
