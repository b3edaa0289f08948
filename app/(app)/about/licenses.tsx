export { LicensesScreen as default } from '@/features/about/LicensesScreen';
