import { Row, type RowProps } from '@/components/ui/Row';
import { Tick } from '@/components/ui/Toggle';

/** A radio button by default, or a checkbox with `role="checkbox"`. */
export function ChoiceRow({ isChecked, ...rowProps }: RowProps & { isChecked: boolean }) {
  return <Row role="radio" aria-checked={isChecked} trailing={<Tick checked={isChecked} />} {...rowProps} />;
}
