import { defineScenes } from '../support/scenes';

defineScenes('home', { empty: { data: {} } });
