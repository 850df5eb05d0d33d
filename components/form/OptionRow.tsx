import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { Touchable } from '@/components/button/Touchable';
import { ColorDot } from '@/components/ColorDot';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/list/Row';
import { joinLabels } from '@/lib/text';

const INDICATOR_ICONS = {
  radio: { checked: CircleCheck, unchecked: Circle },
  checkbox: { checked: SquareCheck, unchecked: Square },
};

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
  const icons = INDICATOR_ICONS[role];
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
        accessory={
          isChecked ? (
            <Icon icon={icons.checked} color="accentText" />
          ) : (
            <Icon icon={icons.unchecked} color="inactive" />
          )
        }
      />
    </Touchable>
  );
}
