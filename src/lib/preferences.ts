export const LANGUAGES = ['my', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const UNIT_SYSTEMS = ['metric', 'imperial', 'myanmar'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const DIGIT_SCRIPTS = ['latin', 'myanmar'] as const;
export type DigitScript = (typeof DIGIT_SCRIPTS)[number];
