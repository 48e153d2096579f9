import { Switch } from 'react-native';
import { Icon } from './Icon';
import { usePalette } from './palette';
import { Row, type RowProps } from './Row';

/** The tick inside a row whose role is checkbox or radio. */
export function Tick({ checked }: { checked: boolean }) {
  return (
    <Icon
      name={checked ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      ink={checked ? 'accent' : 'muted'}
    />
  );
}

interface Props extends Pick<RowProps, 'leading' | 'title' | 'subtitle'> {
  on: boolean;
  onChange(on: boolean): void;
}

export function ToggleRow({ on, onChange, ...row }: Props) {
  const palette = usePalette();
  return (
    <Row
      {...row}
      trailing={
        <Switch
          // The native switch ignores `aria-label`.
          accessibilityLabel={row.title}
          value={on}
          onValueChange={onChange}
          hitSlop={12}
          trackColor={{ true: palette.fill, false: palette.muted }}
          thumbColor={palette.white}
          {...{ activeThumbColor: palette.white }}
        />
      }
    />
  );
}
