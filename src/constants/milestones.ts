import type { IllustrationName } from '../data/illustrationNames';
import type { Milestone } from '../domain/streak/streak';

export const MEDAL_SIZE = 208;

export interface ParticleAppearance {
  /** An SVG path in a 24 × 24 view box. */
  path: string;
  colors: readonly string[];
  count: number;
  /** The vertical distance from the final position at which a particle starts; positive is below. */
  startOffsetY: number;
  maxRotationDeg: number;
  /** The amplitudes of the idle animation: horizontal in points, and as a ratio of the size. */
  idleOffsetX: number;
  idleScaleRatio: number;
}

/** A circle behind the medal. Its dashes are rays when strokeWidth is large. */
export interface HaloCircle {
  radius: number;
  strokeWidth: number;
  dashCount?: number;
}

export interface MilestoneAppearance {
  illustration: IllustrationName;
  /** The ends of the background gradient. White text has AA contrast on both. */
  centerColor: string;
  edgeColor: string;
  particles: ParticleAppearance;
  haloCircles: readonly HaloCircle[];
}

const LEAF_PATH = 'M3 21C2 9 9 3 21 3c0 12-6 19-18 18Z';
const STAR_PATH = 'M12 0c1 8 4 11 12 12-8 1-11 4-12 12-1-8-4-11-12-12 8-1 11-4 12-12Z';
const CONFETTI_PATH = 'M10 3h4a2 2 0 0 1 2 2v14a2 2 0 0 1-2 2h-4a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2Z';

/** The same in every theme: rising leaves, twinkling stars, and confetti over rotating rays. */
export const MILESTONE_APPEARANCE: Record<Milestone, MilestoneAppearance> = {
  7: {
    illustration: 'seedling',
    centerColor: '#047857',
    edgeColor: '#053b2c',
    particles: {
      path: LEAF_PATH,
      colors: ['#86efac', '#bef264', '#43B05C', '#dcfce7'],
      count: 28,
      startOffsetY: 420,
      maxRotationDeg: 200,
      idleOffsetX: 6,
      idleScaleRatio: 0,
    },
    haloCircles: [
      { radius: 118, strokeWidth: 28 },
      { radius: 158, strokeWidth: 24 },
      { radius: 198, strokeWidth: 20 },
    ],
  },
  30: {
    illustration: 'crescent-moon',
    centerColor: '#3730a3',
    edgeColor: '#0f172a',
    particles: {
      path: STAR_PATH,
      colors: ['#ffffff', '#fde68a', '#c7d2fe'],
      count: 30,
      startOffsetY: 0,
      maxRotationDeg: 0,
      idleOffsetX: 0,
      idleScaleRatio: 0.35,
    },
    haloCircles: [
      { radius: 128, strokeWidth: 2 },
      { radius: 158, strokeWidth: 3, dashCount: 120 },
      { radius: 192, strokeWidth: 2 },
    ],
  },
  100: {
    illustration: 'sheaf-of-rice',
    centerColor: '#b45309',
    edgeColor: '#451a03',
    particles: {
      path: CONFETTI_PATH,
      colors: ['#FFCA28', '#ffffff', '#86efac', '#fdba74'],
      count: 48,
      startOffsetY: -460,
      maxRotationDeg: 900,
      idleOffsetX: 3,
      idleScaleRatio: 0,
    },
    haloCircles: [{ radius: 170, strokeWidth: 140, dashCount: 16 }],
  },
};
