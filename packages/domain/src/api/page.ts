export interface Page<Item> {
  items: Item[];
  /** The `cursor` query parameter for the next page, or null on the last page. */
  nextCursor: string | null;
}
