import { serve } from '../../dev/serve';

export default async function globalSetup() {
  const { url, close } = await serve('dist');
  process.env.APP_URL = url;
  return close;
}
