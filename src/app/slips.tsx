export { SlipsScreen as default } from '@/components/slips/slips-screen';
