export type SceneVariant = 'dawn' | 'day' | 'night';

export interface SceneColors {
  skyTop: string;
  skyMiddle: string;
  skyBottom: string;
  halo: string;
  sun: string;
  moon: string;
  farHill: string;
  nearHill: string;
}

/** The theme's `text` color has a contrast of at least 4.5 on every sky of that theme. */
export const LIGHT_SCENE_COLORS: Record<SceneVariant, SceneColors> = {
  dawn: {
    skyTop: '#DDD6F3',
    skyMiddle: '#FAD8D0',
    skyBottom: '#FDE2C6',
    halo: '#FFFFFF38',
    sun: '#F4A173',
    moon: '#FFFAEE',
    farHill: '#D99FA6',
    nearHill: '#EFC6B8',
  },
  day: {
    skyTop: '#FBD6C4',
    skyMiddle: '#FCE0C6',
    skyBottom: '#FDEAC9',
    halo: '#FFFFFF4D',
    sun: '#F4A173',
    moon: '#FFFAEE',
    farHill: '#F3B9A6',
    nearHill: '#E8A49B',
  },
  night: {
    skyTop: '#C5C2F0',
    skyMiddle: '#D3CEF4',
    skyBottom: '#E6DDF6',
    halo: '#FFFFFF38',
    sun: '#F4A173',
    moon: '#FFFAEE',
    farHill: '#ABA5E0',
    nearHill: '#928CCF',
  },
};

export const DARK_SCENE_COLORS: Record<SceneVariant, SceneColors> = {
  dawn: {
    skyTop: '#191735',
    skyMiddle: '#35233F',
    skyBottom: '#54303A',
    halo: '#EFA1840F',
    sun: '#B56F4E',
    moon: '#D9C79A',
    farHill: '#432B43',
    nearHill: '#2B1F33',
  },
  day: {
    skyTop: '#2E1D2C',
    skyMiddle: '#3D2530',
    skyBottom: '#503032',
    halo: '#EFA18412',
    sun: '#B56F4E',
    moon: '#D9C79A',
    farHill: '#5A3640',
    nearHill: '#422937',
  },
  night: {
    skyTop: '#1B1A3D',
    skyMiddle: '#26244D',
    skyBottom: '#322E5C',
    halo: '#AEACF00F',
    sun: '#B56F4E',
    moon: '#D9C79A',
    farHill: '#433C74',
    nearHill: '#2E2955',
  },
};
