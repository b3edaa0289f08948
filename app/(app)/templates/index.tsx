export { TemplateListScreen as default } from '@/features/templates/TemplateListScreen';
