import { useState } from 'react';
import { colors } from '../theme';

/**
 * Rules a footer off while the content above it scrolls, so that its button isn't read as part of
 * whatever happens to end there. `measure` goes to the ScrollView as props, and `line` to the footer as style.
 */
export function useFooterLine() {
  const [frameHeight, setFrameHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const scrolls = contentHeight > Math.ceil(frameHeight);
  return {
    measure: {
      onLayout: ({ nativeEvent }) => setFrameHeight(nativeEvent.layout.height),
      onContentSizeChange: (width, height) => setContentHeight(height),
    },
    line: { borderTopWidth: 1, borderColor: scrolls ? colors.border : colors.clear },
  };
}
