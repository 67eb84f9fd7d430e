import type { IllustrationName } from './illustrationNames';

/** The illustration of a food outside the common table, by SR28 food group code. */
export const FOOD_GROUP_ILLUSTRATIONS: Readonly<Record<string, IllustrationName>> = {
  '0100': 'glass-of-milk', // Dairy and egg products
  '0200': 'herb', // Spices and herbs
  '0300': 'baby-bottle', // Baby foods
  '0400': 'pouring-liquid', // Fats and oils
  '0500': 'poultry-leg', // Poultry
  '0600': 'pot-of-food', // Soups, sauces and gravies
  '0700': 'hot-dog', // Sausages and luncheon meats
  '0800': 'bowl-with-spoon', // Breakfast cereals
  '0900': 'red-apple', // Fruits and fruit juices
  '1000': 'cut-of-meat', // Pork
  '1100': 'leafy-green', // Vegetables
  '1200': 'chestnut', // Nuts and seeds
  '1300': 'cut-of-meat', // Beef
  '1400': 'cup-with-straw', // Beverages
  '1500': 'fish', // Finfish and shellfish
  '1600': 'beans', // Legumes
  '1700': 'meat-on-bone', // Lamb, veal and game
  '1800': 'bread', // Baked products
  '1900': 'candy', // Sweets
  '2000': 'sheaf-of-rice', // Cereal grains and pasta
  '2100': 'takeout-box', // Fast foods
  '2200': 'shallow-pan-of-food', // Meals, entrees and side dishes
  '2500': 'popcorn', // Snacks
};
