export { FormsScreen as default } from '@/screens/forms';
