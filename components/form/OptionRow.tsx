import Check from 'lucide-react-native/icons/check';
import { Touchable } from '@/components/button/Touchable';
import { ColorDot } from '@/components/ColorDot';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/list/Row';
import { joinLabels } from '@/lib/text';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  color?: string;
}

interface OptionRowProps {
  option: Omit<Option<unknown>, 'value'>;
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
}

export function OptionRow({ option, role, isChecked, onPress }: OptionRowProps) {
  const { label, description, color } = option;
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      label={joinLabels(label, description)}
      onPress={onPress}
    >
      <Row
        label={label}
        description={description}
        tint={isChecked ? 'accentText' : undefined}
        leading={color !== undefined && <ColorDot color={color} size={12} />}
        accessory={isChecked && <Icon icon={Check} color="accentText" />}
      />
    </Touchable>
  );
}
