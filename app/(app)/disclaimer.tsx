export { DisclaimerScreen as default } from '@/features/auth/DisclaimerScreen';
