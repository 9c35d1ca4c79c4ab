export { LookScreen as default } from '@/components/garage/look-screen';
