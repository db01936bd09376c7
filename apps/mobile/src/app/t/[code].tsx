export { SuggestedTimeScreen as default } from '@/screens/suggested-time';
