export { BoardScreen as default } from '@/components/claims/board/board-screen';
