export { TemplateScreen as default } from '@/features/templates/TemplateScreen';
