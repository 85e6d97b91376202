import { client } from '../server/api';
import { readToken } from '../server/tokenStorage';

/** The address and headers for a file that may be too large for `request` and its time limit. */
export const downloadRequest = async ({ url, params }) => ({
  url: client.getUri({ url, params }),
  headers: { Authorization: `Bearer ${await readToken()}` },
});
