interface DatedRecord {
  id: string;
  createdAt: number;
}

/** Oldest first. The id breaks ties, so that the order does not depend on the input's. */
export function compareByAge(first: DatedRecord, second: DatedRecord): number {
  return first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1);
}
