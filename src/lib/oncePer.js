/** Works `derive` out once for each list or record, however many components ask for it. */
export function oncePer(derive) {
  const results = new WeakMap();
  return (source) => {
    if (!results.has(source)) results.set(source, derive(source));
    return results.get(source);
  };
}
