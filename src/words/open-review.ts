import { router } from 'expo-router';
import type { ReviewMode } from '@/study/plan';

/** With no deck, a review takes cards from all decks. */
export type ReviewParams = {
  mode: ReviewMode;
  deck?: string;
};

export const openReview = (params: ReviewParams): void => router.push({ pathname: '/review', params });
