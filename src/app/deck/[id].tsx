export { DeckScreen as default } from '@/screens/deck/deck-screen';
export { ErrorBoundary } from '@/ui/dead-ends';
