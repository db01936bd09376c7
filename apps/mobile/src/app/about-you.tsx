export { AboutYouScreen as default } from '@/screens/about-you';
