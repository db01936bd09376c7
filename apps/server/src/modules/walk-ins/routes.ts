export { addWalkIn, dropWalkIn, getQueue, orderQueue } from './queue';
export { startWalkIn } from './start';
