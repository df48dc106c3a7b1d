import { exportPreview } from '../../scripts/preview/exportPreview';
import { serveDirectory } from '../../scripts/support/serveDirectory';

/** Builds the dev entry and serves it on a free port. Playwright calls the result at the end. */
export default async function servePreview() {
  const server = await serveDirectory(await exportPreview());
  process.env.PREVIEW_URL = server.url;
  return server.close;
}
