export { dismissSuggestion, getAssistant, getSuggestedTime, sendSuggestion } from './suggestions';
