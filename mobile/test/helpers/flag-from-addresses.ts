/** Three addresses that are reserved for documentation. */
export const RIDER_ADDRESSES = ['192.0.2.1', '198.51.100.1', '203.0.113.1'];

/** Flags a report on the temporary server at `apiUrl`, as its proxy would for three riders. */
export async function flagFromAddresses(apiUrl: string, reportId: string): Promise<void> {
  for (const address of RIDER_ADDRESSES) {
    const { status } = await fetch(`${apiUrl}/reports/${reportId}/flags`, {
      method: 'POST',
      headers: { 'X-Forwarded-For': address },
    });
    if (status !== 204) throw new Error(`Flag from ${address} has status ${status}, not 204`);
  }
}
