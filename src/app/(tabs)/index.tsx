export { SearchScreen as default } from '@/screens/search/search-screen';
export { ErrorBoundary } from '@/ui/dead-ends';
