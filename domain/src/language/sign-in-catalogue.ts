export { default as signInCatalogue } from './catalogue/fr-sign-in.json' with { type: 'json' };
