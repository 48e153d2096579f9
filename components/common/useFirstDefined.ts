import { useState } from 'react';

/** Returns the first defined `value`, which keeps a form mounted when its source later changes or disappears. */
export function useFirstDefined<Value extends object>(value: Value | undefined): Value | undefined {
  const [firstValue, setFirstValue] = useState(value);
  if (!firstValue && value) setFirstValue(value);
  return firstValue ?? value;
}
