export { BusinessDetailsScreen as default } from '@/screens/business-details';
