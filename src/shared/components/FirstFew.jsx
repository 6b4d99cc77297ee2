import { useState } from 'react';
import { Button } from './Button';

/** The first `count` of `items`, with a button that shows the rest. */
export function FirstFew({ items, count, renderItem }) {
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? items : items.slice(0, count);
  return (
    <>
      {shown.map(renderItem)}
      {shown.length < items.length && (
        <Button
          variant="quiet"
          label={`Show all ${items.length}`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}
