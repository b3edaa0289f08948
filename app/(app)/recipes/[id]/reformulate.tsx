export { ReformulateScreen as default } from '@/features/reformulate/ReformulateScreen';
