import { Row, type RowProps } from './Row';
import { Tick } from './Toggle';

/** A radio button by default, or a checkbox with `role="checkbox"`. */
export function ChoiceRow({ isChecked, ...rowProps }: RowProps & { isChecked: boolean }) {
  return <Row role="radio" aria-checked={isChecked} trailing={<Tick checked={isChecked} />} {...rowProps} />;
}
