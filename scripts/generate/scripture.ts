import { listPassageIds } from '../../src/data/scripture/passageIds';

import { readPassage } from './scripture/readPassage';
import { writeGeneratedFile } from './writeGeneratedFile';

const passageById = Object.fromEntries(listPassageIds().map(id => [id, readPassage(id)]));
writeGeneratedFile('scripture.ts', `export const PASSAGES = ${JSON.stringify(passageById)};`);
