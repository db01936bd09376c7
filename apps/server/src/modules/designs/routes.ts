export { declineDesign, quoteDesign } from './answer';
export { listDesignRequests, listSentDesigns } from './read';
export { sendDesignRequest } from './send';
