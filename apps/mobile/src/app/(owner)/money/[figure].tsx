export { MoneyLinesScreen as default } from '@/screens/money-lines';
