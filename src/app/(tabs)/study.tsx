export { StudyScreen as default } from '@/screens/study/study-screen';
export { ErrorBoundary } from '@/ui/dead-ends';
