const MAX_PAGE_SIZE = 200;

export interface Page<Item> {
  items: Item[];
  next_offset: number | null;
}

/** Loads a whole list. For bounded lists that feed pickers; screens page with `usePagedQuery`. */
export async function fetchAllPages<Item>(
  fetchPage: (query: { offset: number; limit: number }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let offset: number | null = 0;
  while (offset !== null) {
    const page: Page<Item> = await fetchPage({ offset, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    offset = page.next_offset;
  }
  return items;
}
