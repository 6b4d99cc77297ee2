import { useState } from 'react';
import { Button } from '../controls/Button';

/** Gives `children` the first `count` of `items` to draw, above a button that shows the rest. */
export function FirstFew({ items, count, children }) {
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? items : items.slice(0, count);
  return (
    <>
      {children(shown)}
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
