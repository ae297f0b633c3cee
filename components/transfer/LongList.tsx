import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';

const FIRST_ROWS = 5;
const MORE_ROWS = 50;

interface LongListProps<Item> {
  readonly title: string;
  readonly items: readonly Item[];
  readonly rowOf: (item: Item) => ReactElement;
}

/** A file can leave out thousands of rows, so they are drawn a few at a time. Without any, there is no section. */
export function LongList<Item>({ title, items, rowOf }: LongListProps<Item>): ReactElement | null {
  const [shown, setShown] = useState(FIRST_ROWS);
  if (items.length === 0) return null;
  return (
    <Section title={`${title} (${items.length})`}>
      <RowGroup>{items.slice(0, shown).map(rowOf)}</RowGroup>
      {shown < items.length && (
        <Button
          kind="link"
          label="Show more"
          name={`Show more: ${title}`}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </Section>
  );
}
