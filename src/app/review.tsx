export { ReviewScreen as default } from '@/screens/review/review-screen';
export { ErrorBoundary } from '@/ui/dead-ends';
