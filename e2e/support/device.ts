const VIEWPORTS = {
  320: {width: 320, height: 640},
  390: {width: 390, height: 844},
  430: {width: 430, height: 900},
};

export const VIEWPORT = VIEWPORTS[process.env.SCREEN_WIDTH ?? 390];
export const LANGUAGE = process.env.SCREEN_LANGUAGE ?? 'en';
