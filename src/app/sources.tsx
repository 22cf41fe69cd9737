export { SourcesScreen as default } from '@/screens/sources/sources-screen';
export { ErrorBoundary } from '@/ui/dead-ends';
