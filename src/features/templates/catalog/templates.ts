import { BREAD_TEMPLATES } from './breads';
import { CAKE_TEMPLATES } from './cakes';
import { COOKIE_TEMPLATES } from './cookies';

export const RECIPE_TEMPLATES = [...BREAD_TEMPLATES, ...CAKE_TEMPLATES, ...COOKIE_TEMPLATES];
