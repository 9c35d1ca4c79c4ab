export { SignedInScreen as default } from '@/components/boards/signed-in-screen';
