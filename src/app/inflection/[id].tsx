export { InflectionScreen as default } from '@/screens/inflection/inflection-screen';
export { ErrorBoundary } from '@/ui/dead-ends';
