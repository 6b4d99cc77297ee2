/** Keeps what is built from the instructor's content until any process sends `contentChanged`. */
export function createContentCache({ signals, now }) {
  return {
    /**
     * @param build - Resolves to `{value, staleAt?}`; `staleAt` is when the clock alone outdates it.
     * @returns A function that resolves to the current value.
     */
    keep(build) {
      let kept;
      const drop = () => {
        kept = undefined;
      };
      signals.on('contentChanged', drop);
      signals.on('gap', drop);

      function rebuild() {
        const entry = { staleAt: Infinity };
        entry.value = build().then(
          ({ value, staleAt }) => {
            entry.staleAt = staleAt ?? Infinity;
            return value;
          },
          (error) => {
            entry.staleAt = 0;
            throw error;
          },
        );
        return entry;
      }

      return () => {
        if (!kept || kept.staleAt <= now()) kept = rebuild();
        return kept.value;
      };
    },
  };
}
