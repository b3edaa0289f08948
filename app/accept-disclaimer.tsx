export { AcceptDisclaimerScreen as default } from '@/features/auth/AcceptDisclaimerScreen';
