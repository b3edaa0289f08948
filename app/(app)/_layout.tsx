export {
  SignedInLayout as default,
  routerSettings as unstable_settings,
} from '@/features/shell/SignedInLayout';
