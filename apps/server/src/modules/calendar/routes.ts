export { removeBlock, saveBlock } from './blocks';
export { getCalendar } from './days';
export { getHome } from './home';
export { getPrep } from './prep';
