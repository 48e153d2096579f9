import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Card } from './Card';

const INITIAL_ROW_COUNT = 6;
const PAGE_SIZE = 30;

interface Props<T> {
  items: readonly T[];
  /** Must return an element with a `key`. */
  renderItem(item: T, index: number): ReactElement;
}

/** Renders the first rows of `items` in a card, with a button that appends the next page. */
export function PagedCard<T>({ items, renderItem }: Props<T>) {
  const { t } = useTranslation();
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  // The button is as tall as a row, so it never replaces a single one.
  const rowCount = items.length === rowLimit + 1 ? items.length : rowLimit;
  const nextPageSize = Math.min(PAGE_SIZE, items.length - rowCount);
  return (
    <Card divided>
      {items.slice(0, rowCount).map(renderItem)}
      {nextPageSize > 0 && (
        <Button
          small
          variant="plain"
          label={t('common.showMore', { rowCount: nextPageSize })}
          onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}
