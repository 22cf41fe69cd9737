export { FavouritesScreen as default } from '@/screens/favourites/favourites-screen';
export { ErrorBoundary } from '@/ui/dead-ends';
