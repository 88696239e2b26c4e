/** Rows per query in All Collected Data. */
export const READING_PAGE_SIZE = 100;
