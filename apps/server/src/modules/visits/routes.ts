export { cancelVisit, quoteVisitCancel } from './cancel';
export { listCards, removeCard } from './cards';
export { answerVisitForm } from './forms';
export { getVisitTimes, moveVisit, previewVisitMove } from './move';
export { acceptVisitPolicy, payVisit, syncVisit } from './pay';
export { getVisit, listVisits } from './read';
