import { serveWebBuild } from '../../scripts/chromium';

export default async function startServer() {
  const { url, close } = await serveWebBuild();
  process.env.SAYLEAF_URL = url;
  return close;
}
