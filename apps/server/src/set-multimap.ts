/** A map from a key to a set of values, which holds no empty sets. */
export class SetMultimap<Key, Value> {
  private readonly sets = new Map<Key, Set<Value>>();

  add(key: Key, value: Value): void {
    this.sets.set(key, (this.sets.get(key) ?? new Set<Value>()).add(value));
  }

  delete(key: Key, value: Value): void {
    const values = this.sets.get(key);
    values?.delete(value);
    if (values?.size === 0) this.sets.delete(key);
  }

  has(key: Key): boolean {
    return this.sets.has(key);
  }

  get(key: Key): Value[] {
    return [...(this.sets.get(key) ?? [])];
  }

  values(): Value[] {
    const allValues: Value[] = [];
    for (const values of this.sets.values()) allValues.push(...values);
    return allValues;
  }
}
