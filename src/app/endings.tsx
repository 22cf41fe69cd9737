export { EndingsScreen as default } from '@/screens/endings/endings-screen';
export { ErrorBoundary } from '@/ui/dead-ends';
