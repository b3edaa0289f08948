export { SupplierDetailScreen as default } from '@/features/suppliers/SupplierDetailScreen';
