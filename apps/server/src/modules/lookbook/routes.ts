export { addLookbookItem, captionLookbookItem, listLookbook, removeLookbookItem } from './lookbook';
