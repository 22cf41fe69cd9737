export { TabsLayout as default } from '@/screens/shell/tabs';
export { ErrorBoundary } from '@/ui/dead-ends';
