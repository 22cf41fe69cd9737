export { EntryScreen as default } from '@/screens/entry/entry-screen';
export { ErrorBoundary } from '@/ui/dead-ends';
