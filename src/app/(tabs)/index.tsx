export { DeckListScreen as default } from '@/features/decks/screens/DeckListScreen';
