export { ReaderScreen as default } from '@/screens/reader/reader-screen';
export { ErrorBoundary } from '@/ui/dead-ends';
