export { LookbookScreen as default } from '@/screens/lookbook';
