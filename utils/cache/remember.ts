/** Works out the value for each key once. */
export function remember<Key, Value>(workOut: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    const value = values.get(key) ?? workOut(key);
    values.set(key, value);
    return value;
  };
}

/** Works out a value when it is first wanted. */
export function once<Value>(workOut: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= workOut());
}
