export { SupplierListScreen as default } from '@/features/suppliers/SupplierListScreen';
