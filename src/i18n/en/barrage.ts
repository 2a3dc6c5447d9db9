export const barrage = {};

export const barrageErrors = {};
