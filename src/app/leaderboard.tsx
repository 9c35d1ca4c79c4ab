export { BoardScreen as default } from '@/components/boards/board-screen';
