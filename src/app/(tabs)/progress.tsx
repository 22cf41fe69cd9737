export { ProgressScreen as default } from '@/screens/progress/progress-screen';
export { ErrorBoundary } from '@/ui/dead-ends';
