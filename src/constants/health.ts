export const CONDITIONS = ['good', 'fair', 'poor'] as const;
export const SONG_LEVELS = ['silent', 'some', 'lots'] as const;

export const URGENT_SIGNS = [
    'breathing',
    'fluffed',
    'appetite',
    'droppings',
    'vomiting',
    'voice',
    'straining',
    'collapse',
    'injury',
    'poison',
] as const;
export const MILD_SIGNS = ['plucking', 'discharge', 'limping', 'thirst'] as const;
export const SIGNS = [...URGENT_SIGNS, ...MILD_SIGNS] as const;

export const LIFE_EVENTS = ['moult', 'egg', 'medicine', 'vetVisit', 'newTune'] as const;
export const SEXES = ['female', 'male'] as const;
