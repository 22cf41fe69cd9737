import { App } from '@/screens/shell/app';
import { openDatabases } from '@/storage/device/databases';

export default function RootLayout() {
  return <App open={openDatabases} />;
}
