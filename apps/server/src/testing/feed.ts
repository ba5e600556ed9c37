/** A phone's copy of an account, kept only from the change feed. `pull` takes one page and says how much is left. */
export function feedReader() {
  const records = new Map();
  let cursor = '';

  async function pull(api) {
    const page = await api.get(`/changes?since=${cursor}`);
    if (page.reset) records.clear();
    // Addresses depend on the process that answers.
    for (const { url, logoUrl, ...record } of [page.provider, ...page.services, ...page.proposals].filter(
      Boolean,
    ))
      records.set(record.id, record);
    for (const { id } of page.deleted) records.delete(id);
    cursor = page.cursor;
    return page.remaining;
  }

  async function catchUp(api) {
    while ((await pull(api)) > 0);
    return records;
  }
  return { pull, catchUp };
}

/** Every record of an account, by id. */
export const allRecords = (api) => feedReader().catchUp(api);
