import { Touchable } from '@/components/button/Touchable';
import { Switch } from '@/components/form/Switch';
import { Row, type RowProps } from '@/components/list/Row';
import { joinLabels } from '@/lib/text';

interface SwitchRowProps extends Omit<RowProps, 'children' | 'accessory'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      label={joinLabels(rowProps.label, rowProps.description)}
      onPress={() => onChange(!isOn)}
    >
      <Row {...rowProps} accessory={<Switch isOn={isOn} />} />
    </Touchable>
  );
}
