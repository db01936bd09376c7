export { MoveVisitScreen as default } from '@/screens/move-visit';
