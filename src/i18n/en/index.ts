export { default as common } from './common.json';
export { default as validation } from './validation.json';
export { default as errors } from './errors.json';
export { default as ui } from './ui.json';
export { default as reference } from './reference.json';
export { default as recipes } from './recipes.json';
