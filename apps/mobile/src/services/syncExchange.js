export const MAX_BATCH_SIZE = 500;

/**
 * Sends one batch of `operations` and pulls every page of changes after `cursor`.
 * The pages are returned together: an acknowledged operation's record can be on the last one.
 *
 * @returns {Promise<{ cursor, results, changePages, clockOffsetMs }>}
 */
export async function exchangeChanges({ apiClient, clock, cursor, operations }) {
  const sentAtMs = clock.now();
  let { data: page } = await apiClient.post('/v1/sync', {
    cursor: cursor ?? undefined,
    operations,
  });
  const clockOffsetMs = Math.round(Date.parse(page.serverTime) - (sentAtMs + clock.now()) / 2);
  const { results } = page;

  const changePages = [page.changes];
  while (page.hasMore) {
    ({ data: page } = await apiClient.post('/v1/sync', { cursor: page.cursor, operations: [] }));
    changePages.push(page.changes);
  }
  return { cursor: page.cursor, results, changePages, clockOffsetMs };
}
