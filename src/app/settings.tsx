export { SettingsScreen as default } from '@/screens/settings/settings-screen';
export { ErrorBoundary } from '@/ui/dead-ends';
