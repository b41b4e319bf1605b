// The fourteen allergens that food businesses in the EU and the UK must declare.

export const ALLERGENS = {
  celery: 'Celery',
  crustaceans: 'Crustaceans',
  eggs: 'Eggs',
  fish: 'Fish',
  gluten: 'Gluten',
  lupin: 'Lupin',
  milk: 'Milk',
  molluscs: 'Molluscs',
  mustard: 'Mustard',
  peanuts: 'Peanuts',
  sesame: 'Sesame',
  soya: 'Soya',
  sulphites: 'Sulphites',
  tree_nuts: 'Tree nuts',
};

export type Allergen = keyof typeof ALLERGENS;
