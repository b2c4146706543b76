import type { Size } from '../../app/src/services/omr';
import type { Random } from './random';

/** How a photo is taken. Angles are in radians, and luminance is from 0 to 255. */
export interface Conditions {
  frame: Size;
  /** The page's extent as a share of the frame, in the direction where it is largest. */
  coverage: number;
  rotation: number;
  /** The angle between the camera's axis and the page's normal. */
  tilt: number;
  /** Radial distortion at the frame's corner, as a share of the radius. */
  lensDistortion: number;
  /** How far the page's edge rises from the desk. */
  curlMm: number;
  photocopyScale: number;
  inkLuminance: number;
  desk: 'white' | 'plain' | 'cluttered';
  /** The brightness of the light, where 1 is a good exposure. */
  exposure: number;
  /** The share of light that reaches the shaded half of the frame. */
  shadowTransmission: number;
  /** The share of light that reaches a narrow band, as under a pen or a cable. */
  bandTransmission: number;
  /** The opacity of a white reflection at its centre. */
  glare: number;
  /** The standard deviation of the blur, as a share of the frame's long side. */
  blur: number;
  /** The standard deviation of the sensor noise. */
  noise: number;
}

const FRAMES: Size[] = [
  { width: 1200, height: 1600 },
  { width: 1200, height: 1600 },
  { width: 1600, height: 1200 },
  { width: 1026, height: 1824 },
];

/** A plain photo of an upright page, from which a test can vary one condition. */
export const IDEAL_CONDITIONS: Conditions = {
  frame: FRAMES[0]!,
  coverage: 0.85,
  rotation: 0,
  tilt: 0.1,
  lensDistortion: 0,
  curlMm: 0,
  photocopyScale: 1,
  inkLuminance: 25,
  desk: 'plain',
  exposure: 0.9,
  shadowTransmission: 1,
  bandTransmission: 1,
  glare: 0,
  blur: 0.0004,
  noise: 2,
};

/** What a teacher's photos are expected to include. */
export function createTypicalConditions(random: Random): Conditions {
  return {
    ...IDEAL_CONDITIONS,
    frame: FRAMES[random.getIndex(FRAMES.length)]!,
    coverage: random.getFloat(0.45, 0.97),
    rotation: random.getBoolean(0.5)
      ? random.getFloat(0, 2 * Math.PI)
      : (random.getIndex(4) * Math.PI) / 2 + random.getSigned(0.1),
    tilt: random.getFloat(0, 0.5),
    lensDistortion: random.getSigned(0.03),
    curlMm: random.getBoolean(0.5) ? random.getFloat(0, 15) : 0,
    photocopyScale: random.getBoolean(0.4) ? random.getFloat(0.88, 1.04) : 1,
    inkLuminance: random.getFloat(10, 60),
    desk: (['white', 'plain', 'cluttered'] as const)[random.getIndex(3)]!,
    exposure: random.getBoolean(0.3) ? random.getFloat(0.3, 0.55) : random.getFloat(0.7, 1.05),
    shadowTransmission: random.getBoolean(0.5) ? random.getFloat(0.4, 0.8) : 1,
    blur: random.getFloat(0.0002, 0.001),
    noise: random.getFloat(1, 5),
  };
}

/** Photos that may be rejected or flagged, but must still never be misread silently. */
export function createHarshConditions(random: Random): Conditions {
  return {
    ...createTypicalConditions(random),
    coverage: random.getFloat(0.35, 1.05),
    tilt: random.getFloat(0, 0.8),
    lensDistortion: random.getSigned(0.08),
    curlMm: random.getFloat(0, 35),
    inkLuminance: random.getFloat(10, 110),
    exposure: random.getFloat(0.15, 1.25),
    shadowTransmission: random.getFloat(0.2, 1),
    bandTransmission: random.getBoolean(0.3) ? random.getFloat(0.3, 0.8) : 1,
    glare: random.getBoolean(0.4) ? random.getFloat(0.3, 1.2) : 0,
    blur: random.getFloat(0.0003, 0.0022),
    noise: random.getFloat(2, 12),
  };
}
