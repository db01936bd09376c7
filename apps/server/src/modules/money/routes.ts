export { getStatement, listMoneyLines } from './lines';
export { getMoney } from './report';
